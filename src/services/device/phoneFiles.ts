import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from './deviceServices';

// Where the camera, the picker and the manipulator write, under the cache folder.
const TEMPORARY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

// A folder of its own, so that a listing never takes in the database.
const storeFolder = () => new Directory(Paths.document, 'files');

export const storedFile = (name: string) => new File(storeFolder(), name);

function placeFor(name: string): File {
  const file = storedFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

// `Directory.list` would hold up the screen while it makes an object for each photo.
async function namesIn(folder: Directory): Promise<string[]> {
  const entries = folder.exists ? await readDirectoryAsync(folder.uri) : [];
  // Every stored file has an extension, and no folder has one.
  const names = entries.filter((entry) => entry.includes('.'));
  for (const inner of entries.filter((entry) => !entry.includes('.'))) {
    for (const name of await namesIn(new Directory(folder, inner))) names.push(`${inner}/${name}`);
  }
  return names;
}

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const phoneFiles: FileStore = {
  async adopt(temporaryUri, name) {
    const file = placeFor(name);
    await new File(temporaryUri).move(file);
    return file.size;
  },
  async append(name, content) {
    const file = placeFor(name);
    if (!file.exists) file.create();
    // On a full iPhone, `file.write` raises an exception that Swift cannot catch. A handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    } finally {
      handle.close();
    }
  },
  readBase64: async (name) => storedFile(name).base64(),
  async uriOf(name) {
    const file = storedFile(name);
    return file.exists ? file.uri : null;
  },
  async remove(names) {
    for (const name of names) {
      const file = storedFile(name);
      deleteIfThere(file);
      // Top folders stay: there are only a few, and listing one takes as long as it has photos.
      if (name.split('/').length <= 2) continue;
      const folder = file.parentDirectory;
      if ((await namesIn(folder)).length === 0) deleteIfThere(folder);
    }
  },
  list: async () => namesIn(storeFolder()),
  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
  },
};

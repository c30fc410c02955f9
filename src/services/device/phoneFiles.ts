import { Directory, File, Paths } from 'expo-file-system';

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

function namesIn(folder: Directory): string[] {
  if (!folder.exists) return [];
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof File ? entry.name : namesIn(entry).map((name) => `${entry.name}/${name}`),
    );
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
    file.write(content, { append: true });
  },
  readBase64: async (name) => storedFile(name).base64(),
  async uriOf(name) {
    const file = storedFile(name);
    return file.exists ? file.uri : null;
  },
  async remove(names) {
    const files = names.map(storedFile);
    files.forEach(deleteIfThere);
    for (const uri of new Set(files.map((file) => Paths.dirname(file)))) {
      const folder = new Directory(uri);
      if (folder.exists && folder.info().files?.length === 0) folder.delete();
    }
  },
  list: async () => namesIn(storeFolder()),
  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
  },
};

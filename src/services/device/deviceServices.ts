import type { SqlConnection } from '@/db/sql';

import type { LabelExtractor } from '../extraction/labelExtractor';

/** The app's own files, by relative name such as `photos/1.jpg`. Folders come and go with them. */
export interface FileStore {
  /** Moves a temporary file in, and returns its size in bytes. */
  adopt(temporaryUri: string, name: string): Promise<number>;
  /** Adds to the end of the file, creating it if need be. Text is written as UTF-8. */
  append(name: string, content: string | Uint8Array): Promise<void>;
  /** Rejects when the file is missing. */
  readBase64(name: string): Promise<string>;
  /** An address that an image view can load, or null when the file is missing. */
  uriOf(name: string): Promise<string | null>;
  /** Passes over files that are gone already. */
  remove(names: string[]): Promise<void>;
  list(): Promise<string[]>;
  /** Removes the copies that the camera, picker and manipulator leave in the cache. */
  clearTemporary(): Promise<void>;
}

export interface PhotoLibrary {
  /** Temporary addresses of the chosen photos; none when the user backs out. */
  pick(limit: number): Promise<string[] | 'denied'>;
  /** Photos that were being chosen when the system closed the app. */
  recoverPick(): Promise<string[]>;
}

/** What an entry point hands in. */
export interface DeviceServices {
  connect(): Promise<SqlConnection>;
  files: FileStore;
  photoLibrary: PhotoLibrary;
  shareFile(name: string, type: { mimeType: string; UTI: string }): Promise<void>;
  openSettings(): Promise<void>;
  makeId(): string;
  /** Null in a build with no relay address. */
  extractor: LabelExtractor | null;
}

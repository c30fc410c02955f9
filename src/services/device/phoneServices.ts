import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { LabelExtractor } from '../extraction/labelExtractor';
import type { DeviceServices } from './deviceServices';
import { phoneFiles, storedFile } from './phoneFiles';
import { connectToSqlite } from './sqliteConnection';
import { systemPhotoLibrary } from './systemPhotoLibrary';

export function createPhoneServices(extractor: LabelExtractor | null): DeviceServices {
  return {
    connect: connectToSqlite,
    files: phoneFiles,
    photoLibrary: systemPhotoLibrary,
    shareFile: (name, type) => shareAsync(storedFile(name).uri, type),
    openSettings,
    makeId: randomUUID,
    extractor,
  };
}

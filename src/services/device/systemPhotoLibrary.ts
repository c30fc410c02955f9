import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoLibrary } from './deviceServices';

const urisOf = (result: ImagePickerResult) => result.assets?.map(({ uri }) => uri) ?? [];

export const systemPhotoLibrary: PhotoLibrary = {
  async pick(limit) {
    return urisOf(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }),
    );
  },
  async recoverPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
  },
};

import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoLibrary } from './deviceServices';

const urisOf = (result: ImagePickerResult) => result.assets?.map(({ uri }) => uri) ?? [];

export const systemPhotoLibrary: PhotoLibrary = {
  async pick(limit) {
    // The system's picker needs no permission, so none is requested. A refusal still counts.
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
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

import { router } from 'expo-router';

import { newScanText } from '@/i18n/newScan';
import type { Action } from '@/ui/components/ActionButton';

/** Reopens a scan that has not been read, in place of the current screen. */
export function changePhotosAction(id: string): Action {
  return {
    label: newScanText.changePhotos,
    kind: 'link',
    onPress: () => router.replace({ pathname: '/new', params: { id } }),
  };
}

import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ListedScan } from '@/core/listedScan';
import { photoShortfall } from '@/core/photoRules';
import { useExtraction, useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { scansText } from '@/i18n/scans';
import { ActionButton, type Action } from '@/ui/components/ActionButton';

/** The next step for a draft or a failed scan. */
export function UnreadAction({ scan, style }: { scan: ListedScan; style: StyleProp<ViewStyle> }) {
  const block = useExtractionBlock();
  const { start, running } = useExtraction(scan.id);
  if (block === 'noRelay') return null;

  const resume: Action = {
    label: scansText.row.resume,
    onPress: () => router.navigate(`/new?id=${scan.id}`),
  };
  const retry: Action = {
    label: commonText.retry,
    disabled: running || block === 'offline',
    onPress() {
      void start();
      router.navigate(`/processing/${scan.id}`);
    },
  };
  const action = photoShortfall(scan.mode, scan.photoCount) === 0 ? retry : resume;
  return <ActionButton kind="link" style={style} {...action} />;
}

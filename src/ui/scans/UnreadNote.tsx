import { Text } from 'react-native-paper';

import type { ListedScan } from '@/core/listedScan';
import { photoShortfall } from '@/core/photoRules';
import { useExtractionBlock } from '@/hooks/extraction';
import { photoCountHint } from '@/i18n/newScan';
import { scansText } from '@/i18n/scans';
import { MutedText } from '@/ui/components/Typography';
import { useColors } from '@/ui/theme';

/** Why a scan has no fields yet. */
export function UnreadNote({ scan }: { scan: ListedScan }) {
  const colors = useColors();
  const block = useExtractionBlock();
  const { status, errorMessage, mode, photoCount } = scan;
  const shortfall = photoShortfall(mode, photoCount);

  if (status === 'processing') return <MutedText>{scansText.row.reading}</MutedText>;
  if (status === 'failed') {
    return (
      <Text variant="bodyMedium" style={{ color: colors.error }}>
        {errorMessage}
      </Text>
    );
  }
  if (shortfall !== 0) return <MutedText>{photoCountHint(mode, photoCount, shortfall)}</MutedText>;
  return <MutedText>{scansText.row[block ?? 'ready']}</MutedText>;
}

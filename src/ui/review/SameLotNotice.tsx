import { router } from 'expo-router';

import { formatMoment } from '@/core/dateDisplay';
import type { ScanValues } from '@/core/scan';
import { useSameLot } from '@/hooks/review';
import { useSettings } from '@/hooks/settings';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/components/Notice';

export function SameLotNotice({ scanId, values }: { scanId: string; values: ScanValues }) {
  const text = reviewText.sameLot;
  const { dateFormat } = useSettings();
  const other = useSameLot(scanId, values);
  if (!other) return null;

  return (
    <Notice
      tone="accent"
      icon="content-duplicate"
      title={text.title}
      body={text.body(formatMoment(other.createdAt, dateFormat))}
      action={{
        label: text.open,
        spokenLabel: text.openSpoken,
        // Two open forms of one record would overwrite each other.
        onPress: () => router.push(`/scan/${other.id}`, { dangerouslySingular: true }),
      }}
    />
  );
}

import { router, useNavigation } from 'expo-router';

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
  const navigation = useNavigation();
  if (!other) return null;

  // Goes back to a record that is open already: two forms of one record would overwrite each other.
  function open(id: string) {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const depth = routes.findIndex(({ params = {} }) => 'id' in params && params.id === id);
    if (depth > 0) router.dismiss(depth);
    else router.push(`/scan/${id}`);
  }

  return (
    <Notice
      tone="accent"
      icon="content-duplicate"
      title={text.title}
      body={text.body(formatMoment(other.createdAt, dateFormat))}
      action={{
        label: text.open,
        spokenLabel: text.openSpoken,
        onPress: () => open(other.id),
      }}
    />
  );
}

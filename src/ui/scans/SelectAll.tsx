import { useMatchingIds } from '@/hooks/scanList';
import { setTicked, useTicks } from '@/hooks/selection';
import { selectionText } from '@/i18n/scans';
import { ActionButton } from '@/ui/components/ActionButton';

/** Acts on every match of the search, also those not scrolled to yet. */
export function SelectAll({ search }: { search: string }) {
  const { data: ids = [] } = useMatchingIds(search);
  const ticks = useTicks();
  const allTicked = ids.length > 0 && ids.every((id) => ticks?.has(id));

  return (
    <ActionButton
      kind="link"
      label={allTicked ? selectionText.none : selectionText.all}
      disabled={ids.length === 0}
      onPress={() => setTicked(ids, !allTicked)}
    />
  );
}

import { useMemo } from 'react';

import { useMatchingIds } from './scanList';
import { sharedState } from './sharedState';

/** Null outside selection mode. */
const ticks = sharedState<ReadonlySet<string> | null>(null);

export const useTicks = ticks.useValue;
export const endSelection = () => ticks.set(null);

/** Enters selection mode if need be. */
export function setTicked(ids: string[], ticked: boolean) {
  const next = new Set(ticks.get());
  ids.forEach((id) => (ticked ? next.add(id) : next.delete(id)));
  ticks.set(next);
}

/** The ticked scans that still exist and match `search`, newest first. */
export function useSelectedIds(search = ''): string[] {
  const ticked = useTicks();
  const { data: ids } = useMatchingIds(search, ticked !== null);
  return useMemo(() => (ticked && ids?.filter((id) => ticked.has(id))) ?? [], [ids, ticked]);
}

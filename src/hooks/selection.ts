import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { deleteScans } from '@/services/deletion/deleteData';

import { useMatchingIds } from './scanList';
import { SCANS_KEY, useServices } from './services';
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

/** The ticked scans that still exist, newest first. */
export function useSelectedIds(): string[] {
  const ticked = useTicks();
  const { data: ids } = useMatchingIds('', ticked !== null);
  return useMemo(() => (ticked && ids?.filter((id) => ticked.has(id))) ?? [], [ids, ticked]);
}

/** How many of the scans the search leaves out; undefined while that is looked up. */
export function useHiddenCount(ids: string[], search: string): number | undefined {
  const { data: matches } = useMatchingIds(search);
  const shown = useMemo(() => matches && new Set(matches), [matches]);
  return shown && ids.filter((id) => !shown.has(id)).length;
}

/** Pending until the list has been read again, so that the deleted rows never show once more. */
export function useDeleteSelected() {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) => deleteScans(services, ids),
    onSettled: () => client.invalidateQueries({ queryKey: [SCANS_KEY] }),
  });
}

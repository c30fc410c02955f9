import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { loadSettings, storeSettings } from '@/repositories/settings';

import { useServices } from './services';

const queryKey = ['settings'];

export function useSettings(): Settings {
  const { db } = useServices();
  const { data } = useQuery({ queryKey, queryFn: () => db.read(loadSettings), gcTime: Infinity });
  return data ?? DEFAULT_SETTINGS;
}

export function useChangeSettings() {
  const { db } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changed: Partial<Settings>) => db.write((sql) => storeSettings(sql, changed)),
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}

import { useQuery } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { loadSettings } from '@/repositories/settings';

import { useServices } from './services';

export function useSettings(): Settings {
  const { db } = useServices();
  const { data } = useQuery({ queryKey: ['settings'], queryFn: () => db.read(loadSettings) });
  return data ?? DEFAULT_SETTINGS;
}

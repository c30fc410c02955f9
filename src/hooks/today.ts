import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDay } from '@/core/shelfLife';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local calendar day, looked at again when the app resumes. */
export function useToday(): string {
  return useSyncExternalStore(onAppStateChange, localDay);
}

import { router } from 'expo-router';

import { setSearch } from '@/hooks/search';
import { scansText } from '@/i18n/scans';
import type { Action } from '@/ui/components/ActionButton';

export const newScanAction: Action = {
  label: scansText.newScan,
  icon: 'camera-outline',
  onPress() {
    // An old search would hide the scan that is about to be made.
    setSearch('');
    router.navigate('/new');
  },
};

export const exportAction: Action = {
  label: scansText.export,
  onPress: () => router.navigate('/export'),
};

import { router } from 'expo-router';

import { scansText } from '@/i18n/scans';
import type { Action } from '@/ui/components/ActionButton';

export const exportAction: Action = {
  label: scansText.export,
  onPress: () => router.navigate('/export'),
};

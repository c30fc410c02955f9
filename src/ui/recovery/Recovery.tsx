import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRecovery } from '@/hooks/recovery';
import { newScanText } from '@/i18n/newScan';
import { useToast } from '@/ui/components/Toast';

/** Tidies up after the last run, and returns the user to a scan that the system cut off. */
export function Recovery() {
  const draftId = useRecovery();
  const toast = useToast();

  useEffect(() => {
    if (!draftId) return;
    router.push({ pathname: '/new', params: { id: draftId } });
    toast(newScanText.recovered);
  }, [draftId, toast]);

  return null;
}

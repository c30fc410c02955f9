import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRecovery } from '@/hooks/recovery';
import { commonText } from '@/i18n/common';
import { recoveryText } from '@/i18n/recovery';
import { AppDialog } from '@/ui/components/AppDialog';
import { useToast } from '@/ui/components/Toast';

/** Tidies up after the last run, and tells the user of any work that was cut off. */
export function Recovery() {
  const { draftId, unfinished, dismiss } = useRecovery();
  const toast = useToast();

  useEffect(() => {
    if (!draftId) return;
    router.push({ pathname: '/new', params: { id: draftId } });
    toast(recoveryText.photosRecovered);
  }, [draftId, toast]);

  if (unfinished.length === 0) return null;
  return (
    <AppDialog
      title={recoveryText.unfinishedTitle}
      body={unfinished.map((job) => recoveryText.unfinished[job]).join(' ')}
      onDismiss={dismiss}
      actions={[{ label: commonText.close, onPress: dismiss }]}
    />
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useExtraction } from '@/hooks/extraction';
import { useRecord } from '@/hooks/record';
import { newScanText } from '@/i18n/newScan';
import { processingText } from '@/i18n/processing';
import { leaveScreen, Page } from '@/ui/components/Page';
import { PageSpinner } from '@/ui/components/PageMessage';
import { useToast } from '@/ui/components/Toast';

import { Reading } from './Reading';
import { Unread } from './Unread';

/** Shows an extraction that another screen started: opening it sends nothing. */
export function ProcessingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: record, isPending } = useRecord(id);
  const extraction = useExtraction(id);
  const toast = useToast();
  // What was showing when the user chose to leave, which stays until the screen has gone.
  const [leaving, setLeaving] = useState<{ running: boolean; failure: string | null } | null>(null);
  const { running, failure } = leaving ?? {
    running: extraction.running,
    failure: extraction.failure ?? record?.errorMessage ?? null,
  };

  async function keepAsDraft() {
    if (leaving) return;
    setLeaving({ running, failure });
    if (!(await extraction.cancel())) return setLeaving(null);
    toast(newScanText.savedAsDraft);
    leaveScreen();
  }

  // Review also explains a scan that is gone.
  const finished = !record || record.status === 'extracted' || record.status === 'confirmed';
  if (finished && !isPending && !leaving) return <Redirect href={`/scan/${id}`} />;

  return (
    <Page title={processingText.title} exit="back">
      {!record && <PageSpinner />}
      {record && running && <Reading images={record.images} onCancel={keepAsDraft} />}
      {record && !running && (
        <Unread record={record} failure={failure} onRetry={extraction.start} onKeep={keepAsDraft} />
      )}
    </Page>
  );
}

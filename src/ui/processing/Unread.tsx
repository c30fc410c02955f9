import { router } from 'expo-router';

import type { ScanRecord } from '@/core/scan';
import { useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { newScanText } from '@/i18n/newScan';
import { processingText } from '@/i18n/processing';
import { ActionBar, ActionRow } from '@/ui/components/ActionBar';
import { Notice } from '@/ui/components/Notice';
import { changePhotosAction } from '@/ui/newScan/changePhotosAction';

import { SentPhotos } from './SentPhotos';

interface Props {
  record: ScanRecord;
  failure: string | null;
  onRetry(): void;
  onKeep(): void;
}

/** Why the scan has no reading, and every way on from there. */
export function Unread({ record: { id, images }, failure, onRetry, onKeep }: Props) {
  const block = useExtractionBlock();
  return (
    <>
      <SentPhotos images={images}>
        <Notice
          tone={failure ? 'danger' : 'neutral'}
          icon={failure ? 'alert-circle-outline' : 'clock-outline'}
          title={failure ?? commonText.notRead}
          body={processingText.kept}
        />
        <ActionRow
          actions={[
            changePhotosAction(id),
            {
              label: newScanText.typeRecord,
              kind: 'link',
              onPress: () => router.replace(`/scan/${id}`),
            },
          ]}
        />
      </SentPhotos>
      <ActionBar
        hint={block ? newScanText.blocks[block].title : undefined}
        actions={[
          { label: processingText.saveAsDraft, kind: 'secondary', onPress: onKeep },
          { label: commonText.retry, disabled: block !== null, onPress: onRetry },
        ]}
      />
    </>
  );
}

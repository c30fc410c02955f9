import { useState } from 'react';

import { photoShortfall } from '@/core/photoRules';
import type { ScanRecord } from '@/core/scan';
import { awaitsExtraction } from '@/core/status';
import { useDeleteScans } from '@/hooks/deletion';
import { useExtraction, useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { reviewText } from '@/i18n/review';
import type { Action } from '@/ui/components/ActionButton';
import { AppDialog } from '@/ui/components/AppDialog';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { OverflowMenu } from '@/ui/components/OverflowMenu';
import { leaveScreen } from '@/ui/components/Page';
import { useToast } from '@/ui/components/Toast';
import { changePhotosAction } from '@/ui/newScan/changePhotosAction';

export function RecordMenu({ record, onDeleted }: { record: ScanRecord; onDeleted(): void }) {
  const toast = useToast();
  const [askingToDelete, setAskingToDelete] = useState(false);
  const extraction = useExtraction(record.id);
  const block = useExtractionBlock();
  const deletion = useDeleteScans();
  const hide = () => setAskingToDelete(false);

  function deleteScan() {
    deletion.mutate([record.id], {
      onSuccess() {
        toast(reviewText.deletion.done);
        onDeleted();
        leaveScreen();
      },
    });
  }

  const actions: Action[] = [];
  if (awaitsExtraction(record.status)) {
    actions.push({ ...changePhotosAction(record.id), icon: 'image-edit-outline' });
  } else if (block !== 'noRelay' && photoShortfall(record.mode, record.images.length) === 0) {
    actions.push({
      label: block ? reviewText.menu.reExtractOffline : reviewText.menu.reExtract,
      icon: 'line-scan',
      disabled: block !== null || extraction.running,
      onPress: extraction.start,
    });
  }
  actions.push({
    label: commonText.delete,
    icon: 'trash-can-outline',
    onPress: () => setAskingToDelete(true),
  });

  return (
    <>
      <OverflowMenu actions={actions} />
      {askingToDelete && (
        <AppDialog
          title={reviewText.deletion.title}
          body={reviewText.deletion.body}
          onDismiss={hide}
          actions={[
            { label: commonText.cancel, kind: 'secondary', onPress: hide },
            {
              label: commonText.delete,
              kind: 'danger',
              busy: deletion.isPending,
              onPress: deleteScan,
            },
          ]}
        >
          <StorageFaultNotice title={reviewText.deletion.failed} error={deletion.error} />
        </AppDialog>
      )}
    </>
  );
}

import type { SparePhotos } from '@/core/exportSummary';
import { useRemovePhotos } from '@/hooks/deletion';
import { exportText } from '@/i18n/export';
import { AppDialog } from '@/ui/components/AppDialog';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { useToast } from '@/ui/components/Toast';
import { MutedText } from '@/ui/components/Typography';

const text = exportText.photos;

interface Props extends SparePhotos {
  onClose(): void;
}

/** It asks, because a share sheet closes alike whether the file was sent or not. */
export function RemovePhotosDialog({ scanIds, photoCount, onClose }: Props) {
  const { mutate, isPending, error } = useRemovePhotos();
  const toast = useToast();

  function remove() {
    mutate(scanIds, {
      onSuccess() {
        toast(text.removed(photoCount));
        onClose();
      },
    });
  }

  return (
    <AppDialog
      title={text.title(photoCount)}
      body={text.body(scanIds.length)}
      onDismiss={onClose}
      actions={[
        { label: text.keep, kind: 'secondary', disabled: isPending, onPress: onClose },
        { label: text.remove, kind: 'danger', busy: isPending, onPress: remove },
      ]}
    >
      <MutedText>{text.warning}</MutedText>
      <StorageFaultNotice title={text.notRemoved} error={error} />
    </AppDialog>
  );
}

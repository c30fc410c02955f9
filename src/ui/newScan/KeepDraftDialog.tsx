import { useDeleteScans } from '@/hooks/deletion';
import { newScanText } from '@/i18n/newScan';
import { AppDialog } from '@/ui/components/AppDialog';
import { StorageFaultNotice } from '@/ui/components/Notice';

interface Props {
  scanId: string;
  onLeave(): void;
  onStay(): void;
}

export function KeepDraftDialog({ scanId, onLeave, onStay }: Props) {
  const deletion = useDeleteScans();
  const text = newScanText.leaving;

  return (
    <AppDialog
      title={text.title}
      body={text.body}
      onDismiss={onStay}
      actions={[
        {
          label: text.discard,
          kind: 'secondary',
          busy: deletion.isPending,
          onPress: () => deletion.mutate([scanId], { onSuccess: onLeave }),
        },
        { label: text.keep, disabled: deletion.isPending, onPress: onLeave },
      ]}
    >
      <StorageFaultNotice title={text.notDiscarded} error={deletion.error} />
    </AppDialog>
  );
}

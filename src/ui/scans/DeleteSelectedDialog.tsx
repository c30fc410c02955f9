import { endSelection, useDeleteSelected } from '@/hooks/selection';
import { commonText } from '@/i18n/common';
import { selectionText } from '@/i18n/scans';
import { AppDialog } from '@/ui/components/AppDialog';
import { Notice, StorageFaultNotice } from '@/ui/components/Notice';
import { useToast } from '@/ui/components/Toast';

const text = selectionText.deletion;

interface Props {
  ids: string[];
  warning: string | undefined;
  onDismiss(): void;
}

export function DeleteSelectedDialog({ ids, warning, onDismiss }: Props) {
  const toast = useToast();
  const { mutate, isPending, error } = useDeleteSelected();

  function onSuccess() {
    endSelection();
    toast(text.done(ids.length));
  }

  return (
    <AppDialog
      title={text.title(ids.length)}
      body={text.body}
      onDismiss={() => isPending || onDismiss()}
      actions={[
        { label: commonText.cancel, kind: 'secondary', disabled: isPending, onPress: onDismiss },
        {
          label: commonText.delete,
          kind: 'danger',
          busy: isPending,
          onPress: () => mutate(ids, { onSuccess }),
        },
      ]}
    >
      {!!warning && <Notice tone="warning" icon="eye-off-outline" title={warning} />}
      <StorageFaultNotice title={text.failed} error={error} />
    </AppDialog>
  );
}

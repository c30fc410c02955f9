import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { endSelection, useHiddenCount } from '@/hooks/selection';
import { commonText } from '@/i18n/common';
import { selectionText } from '@/i18n/scans';
import { ActionBar } from '@/ui/components/ActionBar';

import { exportAction } from './actions';
import { DeleteSelectedDialog } from './DeleteSelectedDialog';

function endSelectionOnBack() {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    endSelection();
    return true;
  });
  return () => subscription.remove();
}

/** A selection outlasts a search, so that it can be gathered from several. */
export function SelectionBar({ ids, search }: { ids: string[]; search: string }) {
  useFocusEffect(endSelectionOnBack);
  const [toDelete, setToDelete] = useState<string[] | null>(null);
  const hidden = useHiddenCount(ids, search);
  const warning = hidden ? selectionText.hidden(hidden) : undefined;
  const disabled = ids.length === 0;

  return (
    <>
      <ActionBar
        aboveTabs
        hint={warning}
        actions={[
          {
            label: commonText.delete,
            kind: 'secondary',
            icon: 'trash-can-outline',
            disabled,
            onPress: () => setToDelete(ids),
          },
          { ...exportAction, icon: 'export-variant', disabled },
        ]}
      />
      {toDelete && (
        <DeleteSelectedDialog
          ids={toDelete}
          warning={warning}
          onDismiss={() => setToDelete(null)}
        />
      )}
    </>
  );
}

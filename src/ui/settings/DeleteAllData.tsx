import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useDeleteAllData } from '@/hooks/deletion';
import { setSearch } from '@/hooks/search';
import { endSelection } from '@/hooks/selection';
import { commonText } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';
import { ActionButton } from '@/ui/components/ActionButton';
import { AppDialog } from '@/ui/components/AppDialog';
import { Card } from '@/ui/components/Card';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { TextBox } from '@/ui/components/TextBox';
import { useToast } from '@/ui/components/Toast';

const text = settingsText.deleteAll;

export function DeleteAllData() {
  const [asking, setAsking] = useState(false);
  return (
    <Card style={styles.card}>
      <ActionButton
        kind="dangerLink"
        icon="trash-can-outline"
        label={text.label}
        onPress={() => setAsking(true)}
      />
      {asking && <TypedConfirmation onDismiss={() => setAsking(false)} />}
    </Card>
  );
}

function TypedConfirmation({ onDismiss }: { onDismiss(): void }) {
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useDeleteAllData();

  function onSuccess() {
    setSearch('');
    endSelection();
    onDismiss();
    toast(text.done);
  }

  return (
    <AppDialog
      title={text.title}
      body={text.body}
      onDismiss={() => isPending || onDismiss()}
      actions={[
        { label: commonText.cancel, kind: 'secondary', disabled: isPending, onPress: onDismiss },
        {
          label: text.confirm,
          kind: 'danger',
          disabled: typed.trim().toUpperCase() !== text.word,
          busy: isPending,
          onPress: () => mutate(undefined, { onSuccess }),
        },
      ]}
    >
      <Text variant="titleSmall">{text.prompt}</Text>
      <TextBox label={text.prompt} autoCapitalize="characters" onChangeText={setTyped} />
      <StorageFaultNotice title={text.failed} error={error} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { photoShortfall } from '@/core/photoRules';
import type { ScanRecord } from '@/core/scan';
import { awaitsExtraction } from '@/core/status';
import { useDeleteScans } from '@/hooks/deletion';
import { useExtraction, useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { reviewText } from '@/i18n/review';
import { AppDialog } from '@/ui/components/AppDialog';
import { IconAction } from '@/ui/components/IconAction';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { leaveScreen } from '@/ui/components/Page';
import { useToast } from '@/ui/components/Toast';
import { corner, useColors } from '@/ui/theme';

import { changePhotos } from './ReadingNotice';

export function RecordMenu({ record, onDeleted }: { record: ScanRecord; onDeleted(): void }) {
  const colors = useColors();
  const toast = useToast();
  const [shown, setShown] = useState<'menu' | 'deletion' | null>(null);
  const extraction = useExtraction(record.id);
  const block = useExtractionBlock();
  const deletion = useDeleteScans();
  const hide = () => setShown(null);
  const afterHiding = (act: () => void) => () => {
    hide();
    act();
  };

  function deleteScan() {
    deletion.mutate([record.id], {
      onSuccess() {
        toast(reviewText.deletion.done);
        onDeleted();
        leaveScreen();
      },
    });
  }

  const isUnread = awaitsExtraction(record.status);
  const canBeRead = block !== 'noRelay' && photoShortfall(record.mode, record.images.length) === 0;
  const opener = (
    <IconAction
      icon="dots-vertical"
      label={reviewText.menu.open}
      onPress={() => setShown('menu')}
    />
  );

  return (
    <>
      {/* Mounted only while open: a hidden Menu starts by closing, and swallows an early tap. */}
      {shown !== 'menu' ? (
        opener
      ) : (
        <Menu
          visible
          onDismiss={hide}
          mode="flat"
          anchorPosition="bottom"
          anchor={opener}
          contentStyle={[styles.menu, { borderColor: colors.outline }]}
        >
          <View role="menu">
            {isUnread && (
              <Menu.Item
                leadingIcon="image-edit-outline"
                title={reviewText.menu.changePhotos}
                onPress={afterHiding(() => changePhotos(record.id))}
              />
            )}
            {!isUnread && canBeRead && (
              <Menu.Item
                leadingIcon="line-scan"
                title={block ? reviewText.menu.reExtractOffline : reviewText.menu.reExtract}
                disabled={block !== null || extraction.running}
                onPress={afterHiding(extraction.start)}
              />
            )}
            <Menu.Item
              leadingIcon="trash-can-outline"
              title={commonText.delete}
              onPress={() => setShown('deletion')}
            />
          </View>
        </Menu>
      )}
      {shown === 'deletion' && (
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

const styles = StyleSheet.create({ menu: { borderRadius: corner.control, borderWidth: 1 } });

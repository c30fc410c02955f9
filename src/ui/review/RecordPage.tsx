import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { Keyboard, StyleSheet, View } from 'react-native';

import { REVIEW_FIELDS } from '@/core/review/fields';
import type { History } from '@/core/review/history';
import type { Worksheet } from '@/core/review/worksheet';
import type { ScanRecord } from '@/core/scan';
import { useSaveWorksheet } from '@/hooks/review';
import { reviewText } from '@/i18n/review';
import { ActionBar } from '@/ui/components/ActionBar';
import { AppDialog } from '@/ui/components/AppDialog';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { leaveScreen, Page } from '@/ui/components/Page';
import { ExpiryBadge, StatusBadge } from '@/ui/components/ScanBadges';
import { useToast } from '@/ui/components/Toast';
import { useLeaveGuard } from '@/ui/components/useLeaveGuard';

import { ReadingNotice } from './ReadingNotice';
import { RecordBody } from './RecordBody';
import { RecordMenu } from './RecordMenu';
import { useFieldTargets } from './useFieldTargets';
import { useReviewForm } from './useReviewForm';

function titleOf({ status, reagentName, catalogNumber }: ScanRecord): string {
  return (status === 'confirmed' && (reagentName ?? catalogNumber)) || reviewText.title;
}

interface Props {
  record: ScanRecord;
  history: History;
  unsaved: Worksheet | null;
}

export function RecordPage({ record, history, unsaved }: Props) {
  const form = useReviewForm(record, history.readings, unsaved);
  const targets = useFieldTargets();
  const saving = useSaveWorksheet(record.id);
  const guard = useLeaveGuard(form.isEdited);
  const toast = useToast();

  function saveThen(moveOn: () => void) {
    if (saving.isPending || saving.isSuccess) return;
    Keyboard.dismiss();
    const faulty = REVIEW_FIELDS.find((field) => form.problems[field]);
    if (faulty) {
      form.revealProblems();
      targets.scrollTo(faulty);
      return;
    }
    const onSuccess = () => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      toast(reviewText.saved);
      guard.release();
      moveOn();
    };
    saving.mutate({ ...form.sheet, values: form.values }, { onSuccess });
  }
  function discardAndLeave() {
    form.forgetEdits();
    guard.leave();
  }
  const scanNext = () => router.replace({ pathname: '/new', params: { mode: record.mode } });

  const tools = (
    <>
      <View style={styles.badges}>
        <StatusBadge status={record.status} />
        <ExpiryBadge date={form.values.expirationDate} />
      </View>
      <RecordMenu record={record} onDeleted={guard.release} />
    </>
  );

  return (
    <Page title={titleOf(record)} exit="back" tools={tools}>
      <RecordBody record={record} history={history} form={form} targets={targets} />
      <ActionBar
        actions={[
          { label: reviewText.saveAndNext, kind: 'secondary', onPress: () => saveThen(scanNext) },
          { label: reviewText.save, onPress: () => saveThen(leaveScreen) },
        ]}
      >
        <ReadingNotice record={record} shownReadingId={form.sheet.readingId} />
        <StorageFaultNotice title={reviewText.saveFailed} error={saving.error} />
      </ActionBar>
      {guard.asking && (
        <AppDialog
          title={reviewText.unsaved.title}
          body={reviewText.unsaved.body}
          onDismiss={guard.stay}
          actions={[
            { label: reviewText.unsaved.leave, kind: 'dangerLink', onPress: discardAndLeave },
            { label: reviewText.unsaved.stay, onPress: guard.stay },
          ]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: 2 } });

import { router } from 'expo-router';

import { photoShortfall } from '@/core/photoRules';
import type { DraftEditor } from '@/hooks/draft';
import { useExtraction, useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { newScanText, photoCountHint } from '@/i18n/newScan';
import { ActionBar } from '@/ui/components/ActionBar';
import type { Action } from '@/ui/components/ActionButton';
import { leaveScreen } from '@/ui/components/Page';
import { useToast } from '@/ui/components/Toast';
import { useLeaveGuard } from '@/ui/components/useLeaveGuard';

import { KeepDraftDialog } from './KeepDraftDialog';

/** Every way off New scan: Extract, Done when offline, typing the record, and closing it. */
export function DraftActions({
  draft,
  gainedPhotos,
}: {
  draft: DraftEditor;
  gainedPhotos: boolean;
}) {
  const { id, mode, images, adding } = draft;
  const block = useExtractionBlock();
  const extraction = useExtraction(id);
  const toast = useToast();
  const guard = useLeaveGuard(gainedPhotos && (adding || images.length > 0) && block !== 'offline');
  const shortfall = photoShortfall(mode, images.length);
  const unsaved = adding || images.length === 0;

  const extract: Action = {
    label: newScanText.extract,
    kind: block ? 'secondary' : 'primary',
    disabled: block !== null || adding || shortfall !== 0,
    onPress() {
      guard.release();
      void extraction.start();
      router.replace(`/processing/${id}`);
    },
  };
  const done: Action = {
    label: commonText.done,
    disabled: unsaved,
    onPress() {
      toast(newScanText.savedAsDraft);
      leaveScreen();
    },
  };
  const typeRecord: Action = {
    label: newScanText.typeRecord,
    disabled: unsaved,
    onPress() {
      guard.release();
      router.replace(`/scan/${id}`);
    },
  };
  const actions = block ? { offline: [extract, done], noRelay: [typeRecord] }[block] : [extract];
  const countMatters = shortfall !== 0 && block !== 'noRelay';

  return (
    <>
      <ActionBar
        actions={actions}
        hint={countMatters ? photoCountHint(mode, images.length, shortfall) : undefined}
      />
      {guard.asking && <KeepDraftDialog scanId={id} onLeave={guard.leave} onStay={guard.stay} />}
    </>
  );
}

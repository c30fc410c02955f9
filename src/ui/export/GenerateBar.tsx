import { useState } from 'react';

import { ShareSheetError, type ExportOptions } from '@/core/exportJob';
import { sparePhotosOf, type ScanOutline, type SparePhotos } from '@/core/exportSummary';
import { useExportRun } from '@/hooks/exportRun';
import { useSettings } from '@/hooks/settings';
import { exportText, exportWording } from '@/i18n/export';
import { ActionBar } from '@/ui/components/ActionBar';
import type { Action } from '@/ui/components/ActionButton';
import { Notice, StorageFaultNotice } from '@/ui/components/Notice';
import { useToast } from '@/ui/components/Toast';

import { ExportProgress } from './ExportProgress';
import { RemovePhotosDialog } from './RemovePhotosDialog';

// A smaller export is over before a progress bar could be read.
const LARGE_EXPORT = 100;

function ExportFault({ error }: { error: Error | null }) {
  const text = exportText.outcome;
  return error instanceof ShareSheetError ? (
    <Notice tone="danger" icon="alert-circle-outline" {...text.notShared} />
  ) : (
    <StorageFaultNotice title={text.notWritten} error={error} />
  );
}

export function GenerateBar({ scans, options }: { scans: ScanOutline[]; options: ExportOptions }) {
  const { progress, error, start, cancel } = useExportRun();
  const { keepImages } = useSettings();
  const toast = useToast();
  const [spare, setSpare] = useState<SparePhotos | null>(null);

  function onShared(fileName: string) {
    const photos = sparePhotosOf(scans);
    if (!keepImages && photos.photoCount > 0) setSpare(photos);
    else toast(exportText.outcome.done(fileName));
  }

  const generate: Action = {
    label: exportText.generate,
    icon: 'export-variant',
    disabled: scans.length === 0,
    busy: progress !== null,
    onPress() {
      const scanIds = scans.map((scan) => scan.id);
      start({ scanIds, options, wording: exportWording }, onShared);
    },
  };
  const showsProgress = progress !== null && progress.total > LARGE_EXPORT;
  const plan = exportText.plan(scans.length, options.format);

  return (
    <ActionBar actions={[generate]} hint={showsProgress || error ? undefined : plan}>
      <ExportFault error={error} />
      {showsProgress && <ExportProgress {...progress} onCancel={cancel} />}
      {spare && <RemovePhotosDialog {...spare} onClose={() => setSpare(null)} />}
    </ActionBar>
  );
}

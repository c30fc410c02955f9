import { useEffect } from 'react';

import type { AppServices } from '@/services/appServices';
import { resumePick } from '@/services/capture/libraryPick';
import { sweepFiles } from '@/services/recovery/sweepFiles';
import { takeUnfinishedJobs } from '@/services/recovery/unfinishedJobs';

import { useScanMutation, useServices } from './services';

// The sweep looks at every file, so it lets the first screen have the device to itself.
const SWEEP_DELAY_MS = 2000;

async function recover(services: AppServices) {
  const unfinished = await takeUnfinishedJobs(services.files);
  const draftId = await resumePick(services);
  if (!draftId) await services.fileWork(() => services.files.clearTemporary());
  return { unfinished, draftId };
}

/** Tidies up after the app's last run. `draftId` names a draft whose photos were recovered. */
export function useRecovery() {
  const services = useServices();
  const { mutate: resume, data, reset } = useScanMutation(recover);

  useEffect(() => {
    resume();
    // A sweep that fails has lost nothing, and the next start tries again.
    const timer = setTimeout(() => sweepFiles(services).catch(() => {}), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [resume, services]);

  return { draftId: data?.draftId, unfinished: data?.unfinished ?? [], dismiss: reset };
}

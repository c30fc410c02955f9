import {
  MutationObserver,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { listWaitingIds } from '@/repositories/unreadScans';
import {
  cancelExtraction,
  extractScan,
  type ExtractionOutcome,
} from '@/services/extraction/extractScan';
import { extractWaiting, type BatchProgress } from '@/services/extraction/extractWaiting';

import { DOUBLE_TAP_MS } from './doubleTap';
import { isOnline, useOnline } from './network';
import { SCANS_KEY, useServices } from './services';

export type ExtractionBlock = 'offline' | 'noRelay';

type Command = 'start' | 'cancel';

const extractionKey = (scanId: string) => ['extraction', scanId];

/** Why nothing can be extracted now, or null when it can. */
export function useExtractionBlock(): ExtractionBlock | null {
  const { extractor } = useServices();
  const online = useOnline();
  if (!extractor) return 'noRelay';
  return online ? null : 'offline';
}

/** Commands are mutations keyed by their scan, so that every screen sees how the last one went. */
function useExtractionCommands() {
  const services = useServices();
  const client = useQueryClient();
  const refresh = () => client.invalidateQueries({ queryKey: [SCANS_KEY] });

  async function carryOut(scanId: string, command: Command): Promise<ExtractionOutcome> {
    if (command === 'cancel') return cancelExtraction(services, scanId);
    return isOnline() ? extractScan(services, scanId, refresh) : 'dropped';
  }

  return (scanId: string, command: Command) => {
    const observer = new MutationObserver(client, {
      mutationKey: extractionKey(scanId),
      mutationFn: (given: Command) => carryOut(scanId, given),
      onSettled: refresh,
    });
    return observer.mutate(command).finally(() => observer.reset());
  };
}

/** A scan's extraction, which goes on when the screen that started it closes. */
export function useExtraction(scanId: string) {
  const { failureWording } = useServices();
  const send = useExtractionCommands();
  const last = useMutationState<MutationState<ExtractionOutcome, Error, Command>>({
    filters: { mutationKey: extractionKey(scanId) },
  }).at(-1);

  return {
    running: last?.variables === 'start' && last.status === 'pending',
    /** A failure that the scan does not keep as its `errorMessage`, such as a re-extract's. */
    failure:
      typeof last?.data === 'object' && !last.data.noted ? failureWording[last.data.failure] : null,
    /** Resolves to whether a reading was stored. */
    start: async () => (await send(scanId, 'start')) === 'read',
    /** Resolves to whether the scan could be put back; a failed one becomes a draft. */
    cancel: async () => (await send(scanId, 'cancel')) === 'dropped',
  };
}

export function useExtractAll() {
  const services = useServices();
  const send = useExtractionCommands();
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const stopped = useRef(false);
  const startedAt = useRef(0);

  const { data: waiting = 0 } = useQuery({
    queryKey: [SCANS_KEY, 'waiting'],
    queryFn: async () => (await services.db.read(listWaitingIds)).length,
  });
  const batch = useMutation({
    // A second tap waits for the first batch, and then finds it stopped.
    scope: { id: 'extractAll' },
    mutationFn: () =>
      extractWaiting(services, {
        extract: (scanId) => send(scanId, 'start'),
        mayGoOn: () => !stopped.current && isOnline(),
        onProgress: setProgress,
      }),
    onSettled() {
      stopped.current = true;
      setProgress(null);
    },
  });

  return {
    waiting,
    progress,
    start() {
      stopped.current = false;
      startedAt.current = Date.now();
      batch.mutate();
    },
    stop() {
      // Stop takes the place of the button that started the batch.
      if (Date.now() - startedAt.current < DOUBLE_TAP_MS) return;
      stopped.current = true;
      if (progress) void send(progress.scanId, 'cancel');
    },
  };
}

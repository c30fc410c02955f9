import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { exportScans, type ExportRequest } from '@/services/export/exportScans';

import { LAST_EXPORT_KEY } from './lastExport';
import { useServices } from './services';

type Order = Pick<ExportRequest, 'scanIds' | 'options' | 'wording'>;

/** One export at a time, which leaving the screen cancels. */
export function useExportRun() {
  const services = useServices();
  const client = useQueryClient();
  const running = useRef<AbortController | null>(null);
  const [done, setDone] = useState(0);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (request: ExportRequest) => exportScans(services, request),
    onSettled() {
      running.current = null;
      void client.invalidateQueries({ queryKey: LAST_EXPORT_KEY });
    },
  });

  useEffect(() => () => running.current?.abort(), []);

  return {
    progress: isPending ? { done, total: variables.scanIds.length } : null,
    error: variables?.signal.aborted ? null : error,
    start(order: Order, onShared: (fileName: string) => void) {
      // A second tap can arrive before the button is drawn as busy.
      if (running.current) return;
      running.current = new AbortController();
      setDone(0);
      const request = { ...order, signal: running.current.signal, onProgress: setDone };
      mutate(request, { onSuccess: onShared });
    },
    cancel: () => running.current?.abort(),
  };
}

import { ExtractionError, type ExtractionFailure } from '@/core/extractionFailure';
import { storageFaultOf } from '@/core/storageFault';
import { findRecord } from '@/repositories/scans';

import type { AppServices } from '../appServices';
import { asJob } from '../recovery/unfinishedJobs';
import { takeReading } from '../review/takeReading';
import { moveStatus } from './moveStatus';
import { requestReading } from './requestReading';

/** `dropped`: cancelled, deleted or never sent. `noted`: the scan keeps it as its error. */
export type ExtractionOutcome = 'read' | 'dropped' | { failure: ExtractionFailure; noted: boolean };

export interface RunningExtraction {
  controller: AbortController;
  outcome: Promise<ExtractionOutcome>;
}

function failureOf(error: unknown): ExtractionFailure {
  if (error instanceof ExtractionError) return error.failure;
  return storageFaultOf(error) === 'full' ? 'storageFull' : 'notStored';
}

async function readAndStore(
  { db, files, extractor, makeId, failureWording }: AppServices,
  id: string,
  signal: AbortSignal,
  onProcessing?: () => void,
): Promise<ExtractionOutcome> {
  if (!extractor) return 'dropped';
  try {
    const sent = await db.write((sql) => moveStatus(sql, id, 'extract'));
    if (!sent) return 'dropped';
    onProcessing?.();
    const request = () => requestReading({ files, extractor }, sent, signal);
    const reading = await (sent.status === 'processing'
      ? request()
      : asJob(files, 'reExtract', request));

    return await db.write(async (sql) => {
      // Read again: the user may have saved or deleted the scan in the meantime.
      const record = await findRecord(sql, id);
      if (!record || signal.aborted) return 'dropped';
      await takeReading(sql, record, reading, makeId);
      return 'read';
    });
  } catch (error) {
    if (signal.aborted) return 'dropped';
    const failure = failureOf(error);
    // Should this write fail too, the outcome still tells the user and the next start mends the row.
    const scan = await db
      .write((sql) => moveStatus(sql, id, 'fail', failureWording[failure]))
      .catch(() => null);
    return { failure, noted: scan?.errorMessage === failureWording[failure] };
  }
}

/** Never rejects. Asking again while it runs joins the same request, so nothing is sent twice. */
export function extractScan(
  services: AppServices,
  id: string,
  onProcessing?: () => void,
): Promise<ExtractionOutcome> {
  const { extractions } = services;
  const running = extractions.get(id);
  if (running) return running.outcome;

  const controller = new AbortController();
  const outcome = readAndStore(services, id, controller.signal, onProcessing).finally(() => {
    if (!controller.signal.aborted) extractions.delete(id);
  });
  extractions.set(id, { controller, outcome });
  return outcome;
}

/** Ends the scan's request, if it has one. A late answer is ignored. */
export function abortExtraction({ extractions }: AppServices, id: string) {
  extractions.get(id)?.controller.abort();
  extractions.delete(id);
}

/** Never rejects. A processing or failed scan becomes a draft; any other stays as it is. */
export async function cancelExtraction(
  services: AppServices,
  id: string,
): Promise<ExtractionOutcome> {
  abortExtraction(services, id);
  try {
    await services.db.write((sql) => moveStatus(sql, id, 'cancel'));
    return 'dropped';
  } catch (error) {
    return { failure: failureOf(error), noted: false };
  }
}

import {
  exportFileName,
  ShareSheetError,
  type ExportOptions,
  type ExportWording,
} from '@/core/exportJob';
import { listExportedScans } from '@/repositories/exportedScans';
import { deleteExportJob, insertExportJob } from '@/repositories/exportJobs';

import type { AppServices } from '../appServices';
import { asJob } from '../recovery/unfinishedJobs';
import { csvEncoder } from './csv';
import { jsonEncoder } from './json';
import { workbookEncoder } from './workbook';

const FORMATS = {
  xlsx: {
    encoder: workbookEncoder,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { encoder: csvEncoder, mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { encoder: jsonEncoder, mimeType: 'application/json', UTI: 'public.json' },
};

// The screen gets a turn while each batch is read.
const BATCH_SIZE = 250;

export interface ExportRequest {
  scanIds: string[];
  options: ExportOptions;
  wording: ExportWording;
  signal: AbortSignal;
  onProgress(scansDone: number): void;
}

function stopIfCancelled(signal: AbortSignal) {
  if (signal.aborted) throw new Error('The export was cancelled.');
}

/** Returns the ids of the scans that the file holds. */
async function writeScans({ db, files }: AppServices, fileUri: string, request: ExportRequest) {
  const { scanIds, options, wording, signal, onProgress } = request;
  const encoder = FORMATS[options.format].encoder(options, wording);
  const written: string[] = [];

  await files.append(fileUri, encoder.opening);
  for (let start = 0; start < scanIds.length; start += BATCH_SIZE) {
    const ids = scanIds.slice(start, start + BATCH_SIZE);
    onProgress(start + ids.length);
    const scans = await db.read((sql) => listExportedScans(sql, ids, options));
    stopIfCancelled(signal);
    const text = scans.map(encoder.add).join('');
    if (text) await files.append(fileUri, text);
    written.push(...scans.map((scan) => scan.id));
  }
  await files.append(fileUri, encoder.finish());
  return written;
}

/**
 * Writes the file, opens the share sheet and returns the file's name.
 * If it fails or is cancelled, it leaves neither a file nor a job.
 */
export async function exportScans(services: AppServices, request: ExportRequest): Promise<string> {
  const { db, files, fileWork } = services;
  const { format, includeRaw } = request.options;
  const { mimeType, UTI } = FORMATS[format];
  const id = services.makeId();
  const createdAt = new Date().toISOString();
  const fileName = exportFileName(format, createdAt);
  // A folder of its own, since two exports in one minute have the same name.
  const fileUri = `exports/${id}/${fileName}`;

  async function writeFileAndJob() {
    const scanIds = await writeScans(services, fileUri, request);
    const job = { id, createdAt, format, scanIds, fileUri, includeRaw };
    await db.write((sql) => insertExportJob(sql, job));
  }

  try {
    await fileWork(() => asJob(files, 'export', writeFileAndJob));
    stopIfCancelled(request.signal);
    await services.shareFile(fileUri, { mimeType, UTI }).catch((cause: unknown) => {
      throw new ShareSheetError('The share sheet did not open.', { cause });
    });
    return fileName;
  } catch (error) {
    // The first error is the one to show, and the next start sweeps a file that stays behind.
    await Promise.allSettled([
      files.remove([fileUri]),
      db.write((sql) => deleteExportJob(sql, id)),
    ]);
    throw error;
  }
}

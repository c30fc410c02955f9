import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { LabelReading } from '@/core/contract';
import { confirmUnmarked } from '@/core/review/confirmation';
import { withLaterReadings } from '@/core/review/mergeReading';
import { recordWith, worksheetOf } from '@/core/review/worksheet';
import type { Scan, ScanRecord } from '@/core/scan';
import { searchableText } from '@/core/search/terms';

import { AppDriver } from './appDriver';
import { samplePath, USUAL_SAMPLE } from './samples';

/** Confirmed if it has a reading and a draft if not, unless `status` says otherwise. */
export interface SeededScan extends Partial<Pick<Scan, 'status' | 'mode' | 'errorMessage'>> {
  reading?: LabelReading;
  sample?: string;
}

const BATCH_SIZE = 500;
// Older scans get photo rows alone: a browser takes minutes to store thousands of files.
const SCANS_WITH_FILES = 30;

function draftRecord(createdAt: string): ScanRecord {
  return {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    mode: 'standard',
    status: 'draft',
    errorMessage: null,
    reagentName: null,
    manufacturer: null,
    catalogNumber: null,
    lotNumber: null,
    expirationDate: null,
    expirationRaw: null,
    quantity: null,
    unit: null,
    rawText: '',
    uncertainFields: [],
    modelVersion: null,
    images: [],
    metadata: [],
    review: {},
    photosRemovedAt: null,
  };
}

const photoNames = (age: number) => ({
  localUri: `photos/${age}.jpg`,
  thumbnailUri: `thumbnails/${age}.jpg`,
});

function rowsOf({ reading, sample, ...given }: SeededScan, age: number) {
  const createdAt = new Date(Date.UTC(2026, 0, 15, 12 - age)).toISOString();
  const draft = draftRecord(createdAt);
  const scanId = draft.id;
  const readings = reading
    ? [{ id: randomUUID(), scanId, createdAt, photoCount: 1, reply: reading }]
    : [];
  const status = given.status ?? (reading ? 'confirmed' : 'draft');
  const read = withLaterReadings(worksheetOf(draft), readings);
  const sheet = status === 'confirmed' ? confirmUnmarked(read) : read;
  const { images, metadata, ...scan } = recordWith(draft, sheet, randomUUID);
  const photo = { order: 0, width: 1536, height: 2048, sizeBytes: 150_000, ...photoNames(age) };

  return {
    scans: [{ ...scan, ...given, status, searchText: searchableText(scan) }],
    scan_images: [{ id: randomUUID(), scanId, ...photo }],
    metadata_items: metadata.map((item, position) => ({ ...item, scanId, position })),
    readings,
  };
}

async function insertRows(app: AppDriver, table: string, rows: object[]) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await app.sql(
    `INSERT INTO ${table} (${columns.map((column) => `"${column}"`)})
     SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function storePhoto(page: Page, name: string, sample: string, width?: number) {
  const jpeg = await sharp(samplePath(sample)).resize(width).toBuffer();
  await page.evaluate((file) => lotmarkStorage.files.adopt(file.uri, file.name), {
    name,
    uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  });
}

/** Fills an empty app with these scans, newest first, and leaves it on Scans. */
export async function seedLibrary(page: Page, scans: SeededScan[]) {
  const app = new AppDriver(page);
  await app.open();

  for (let start = 0; start < scans.length; start += BATCH_SIZE) {
    const batch = scans.slice(start, start + BATCH_SIZE).map((scan, n) => rowsOf(scan, start + n));
    for (const table of ['scans', 'scan_images', 'metadata_items', 'readings'] as const) {
      await insertRows(
        app,
        table,
        batch.flatMap<object>((rows) => rows[table]),
      );
    }
  }
  for (const [age, { sample = USUAL_SAMPLE }] of scans.slice(0, SCANS_WITH_FILES).entries()) {
    await storePhoto(page, photoNames(age).localUri, sample);
    await storePhoto(page, photoNames(age).thumbnailUri, sample, 192);
  }
  await app.open();
}

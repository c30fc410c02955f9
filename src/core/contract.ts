import { z } from 'zod';

import { SCAN_MODES } from './photoRules';

/** The wire contract of `POST /extract`, used by both the app and the relay. */
export const extractRequestSchema = z.object({
  mode: z.enum(SCAN_MODES),
  images: z.array(z.string()),
});
export type ExtractRequest = z.infer<typeof extractRequestSchema>;

export const METADATA_KINDS = ['qc_stamp', 'batch_code', 'certification', 'other'] as const;
export type MetadataKind = (typeof METADATA_KINDS)[number];

const metadataEntrySchema = z.object({
  kind: z.enum(METADATA_KINDS),
  label: z.string(),
  value: z.string(),
});
export type MetadataEntry = z.infer<typeof metadataEntrySchema>;

export const REPLY_FIELDS = [
  'reagentName',
  'manufacturer',
  'catalogNumber',
  'lotNumber',
  'expirationRaw',
  'quantity',
  'unit',
] as const;
export type ReplyField = (typeof REPLY_FIELDS)[number];

/** What a reader says of a label. A model writes keys in this order, so it transcribes first. */
export const labelContentSchema = z.object({
  rawText: z.string(),
  reagentName: z.string().nullable(),
  manufacturer: z.string().nullable(),
  catalogNumber: z.string().nullable(),
  lotNumber: z.string().nullable(),
  expirationRaw: z.string().nullable(),
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  metadata: z.array(metadataEntrySchema),
  uncertain: z.array(z.enum(REPLY_FIELDS)),
});
export type LabelContent = z.infer<typeof labelContentSchema>;

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

const placeSchema = z.object({
  /** Index into the request's images. */
  image: z.int().nonnegative(),
  /** Fractions of the photo's width and height, clockwise from the text's own top left. */
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
});
export type Place = z.infer<typeof placeSchema>;

/** `rawText.slice(start, end)`. */
const spanSchema = z.object({ start: z.int().nonnegative(), end: z.int().nonnegative() });
export type Span = z.infer<typeof spanSchema>;

/** A run of print. A row of `rawText` holds several where the label has columns. */
const placedLineSchema = z.object({ span: spanSchema, place: placeSchema });
export type PlacedLine = z.infer<typeof placedLineSchema>;

const DOUBT_REASONS = [
  'notFound',
  'lookAlike',
  'cutOff',
  'faint',
  'noCaption',
  'unusualShape',
  'severalCandidates',
  'multipack',
  'ambiguousNumber',
  'viewsDisagree',
  'barcodeDisagrees',
  'readersDisagree',
  'notOnPhoto',
  'readerUnsure',
] as const;
export type DoubtReason = (typeof DOUBT_REASONS)[number];

const fieldEvidenceSchema = z.object({
  place: placeSchema.optional(),
  /** The parts of `rawText` that the value came from. */
  spans: z.array(spanSchema).optional(),
  doubt: z.enum(DOUBT_REASONS).optional(),
  /** Other likely readings, best first: dates as printed, quantities with their unit. */
  alternatives: z.array(z.string()).optional(),
  barcodeAgrees: z.boolean().optional(),
});
export type FieldEvidence = z.infer<typeof fieldEvidenceSchema>;

/** The 200 reply. The unit shares the quantity's evidence. */
export const labelReadingSchema = labelContentSchema.extend({
  modelVersion: z.string(),
  lines: z.array(placedLineSchema).optional(),
  evidence: z.partialRecord(z.enum(REPLY_FIELDS), fieldEvidenceSchema).optional(),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;

/** Every way that the relay turns a request down, with its HTTP status. */
export const REFUSAL_STATUSES = {
  malformedRequest: 400,
  wrongImageCount: 400,
  notJpeg: 400,
  unauthorized: 401,
  noSuchEndpoint: 404,
  imageTooLarge: 413,
  tooManyPixels: 413,
  bodyTooLarge: 413,
  unreadable: 422,
  busy: 429,
  readerFault: 502,
  timedOut: 504,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** The body of every reply other than 200. `message` names the cause in plain words. */
export const refusalSchema = z.object({ error: z.string(), message: z.string() });

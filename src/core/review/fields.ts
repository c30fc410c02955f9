import { SCAN_FIELDS, type ReviewField, type Scan, type ScanField, type ScanValues } from '../scan';

export const REVIEW_FIELDS = SCAN_FIELDS.filter((field) => field !== 'unit');

export const reviewFieldOf = (box: ScanField): ReviewField => (box === 'unit' ? 'quantity' : box);

export const isCode = (field: string) => field === 'catalogNumber' || field === 'lotNumber';

/** A field's value as one text, or null when it is empty. An unresolved date is its print. */
export function fieldValue(field: ReviewField, values: Partial<ScanValues>): string | null {
  if (field === 'expirationDate') return values.expirationDate ?? values.expirationRaw ?? null;
  if (field === 'quantity') return `${values.quantity ?? ''} ${values.unit ?? ''}`.trim() || null;
  return values[field] ?? null;
}

/** The marked fields that hold a value; the other marked ones were simply not on the label. */
export function doubtfulFields(scan: ScanValues & Pick<Scan, 'uncertainFields'>): ReviewField[] {
  return REVIEW_FIELDS.filter(
    (field) => scan.uncertainFields.includes(field) && fieldValue(field, scan) !== null,
  );
}

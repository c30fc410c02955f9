import { readTypedDate } from '@/core/expiry';

/** One thing that a barcode says. Dates are YYYY-MM-DD; an `unknown` may hold any code. */
export interface Claim {
  kind: 'lot' | 'catalog' | 'expiry' | 'made' | 'gtin' | 'serial' | 'link' | 'unknown';
  value: string;
}

function isGtin(digits: string): boolean {
  const total = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return /^(\d{8}|\d{12,14})$/.test(digits) && total > 0 && total % 10 === 0;
}

/** No claim for an empty value, a GTIN that fails its check digit, or a date that is not sure. */
export function claim(kind: Claim['kind'], text = ''): Claim[] {
  const value = text.trim();
  if (kind === 'expiry' || kind === 'made') {
    // Payloads that name the month put the day first: 12Mar29.
    const reading = readTypedDate(value, /[a-z]/i.test(value) ? 'dmy' : 'iso');
    return reading.kind === 'date' ? [{ kind, value: reading.date }] : [];
  }
  return value && (kind !== 'gtin' || isGtin(value)) ? [{ kind, value }] : [];
}

import { readPrintedDate } from '@/core/expiry';

import type { BarcodeClaim } from '../barcodes/claims';
import { CONVINCING, type Candidate, type Field } from './candidate';
import { bonesOf } from './wording/skeleton';

const CLAIM_KINDS: Partial<Record<Field, BarcodeClaim['kind']>> = {
  lotNumber: 'lot',
  catalogNumber: 'catalog',
  expirationRaw: 'expiry',
};
/** A shorter code could be inside an unknown payload by chance. */
const SHORTEST_CONTAINED = 5;

const bare = (code: string) => code.toUpperCase().replace(/[^A-Z\d]/g, '');

function meansDate(printed: string, date: string): boolean {
  const reading = readPrintedDate(printed);
  if (reading.kind === 'ambiguous') return reading.dates.includes(date);
  if (reading.kind !== 'date') return false;
  return reading.monthOnly ? reading.date.slice(0, 7) === date.slice(0, 7) : reading.date === date;
}

/** Whether a barcode confirms a field's value, and otherwise what barcodes say in its place. */
export function barcodeVerdict(field: Field, value: string, claims: BarcodeClaim[]) {
  const kind = CLAIM_KINDS[field];
  const own = claims.filter((claim) => claim.kind === kind);
  const states = (said: string) =>
    kind === 'expiry' ? meansDate(value, said) : bare(said) === bare(value);
  const contains = (claim: BarcodeClaim) =>
    claim.kind === 'unknown' &&
    bare(value).length >= SHORTEST_CONTAINED &&
    bare(claim.value).includes(bare(value));
  const agrees =
    own.length > 0
      ? own.some((claim) => states(claim.value))
      : Boolean(kind) && claims.some(contains);
  return { agrees, contradictions: agrees ? [] : own };
}

/** Codes in unknown payloads that differ from the value only in twin characters. */
function twinsInPayloads(value: string, claims: BarcodeClaim[]): string[] {
  return claims
    .flatMap((claim) => (claim.kind === 'unknown' ? claim.value.split(/[^\w./-]+/) : []))
    .filter((code) => bonesOf(code) === bonesOf(value));
}

/** The printed value as barcodes confirm or dispute it, or a barcode's own where none is printed. */
export function checkAgainstBarcodes(
  field: Field,
  printed: Candidate | undefined,
  claims: BarcodeClaim[],
): Candidate | undefined {
  const { agrees, contradictions } = barcodeVerdict(field, printed?.value ?? '', claims);
  const [claim, ...otherClaims] = contradictions;
  const encoded = contradictions.map(({ value }) => value);

  if (!printed) {
    if (!claim) return undefined;
    const filled = { value: claim.value, place: claim.place, excerpts: [], score: CONVINCING };
    return otherClaims.length > 0
      ? { ...filled, doubt: 'severalCandidates', alternatives: encoded }
      : { ...filled, barcodeAgrees: true };
  }

  const twins = twinsInPayloads(printed.value, claims);
  if (agrees) {
    // An unknown payload vouches for the characters that were read, not for their field or extent.
    const namesField = claims.some(({ kind }) => kind === CLAIM_KINDS[field]);
    const settled = [
      'lookAlike',
      'faint',
      'viewsDisagree',
      ...(twins.length > 0 ? ['cutOff', 'unusualShape'] : []),
    ];
    const stands = printed.doubt && !namesField && !settled.includes(printed.doubt);
    return { ...printed, doubt: stands ? printed.doubt : undefined, barcodeAgrees: true };
  }

  const others = [...encoded, ...twins];
  if (others.length === 0 || !CLAIM_KINDS[field]) return printed;
  // Some payloads leave out part of the printed code, so only print in doubt gives way.
  const better = others.find(
    (other) =>
      field !== 'expirationRaw' &&
      !bare(printed.value).includes(bare(other)) &&
      (printed.doubt || bonesOf(other) === bonesOf(printed.value)),
  );
  return {
    ...printed,
    value: better ?? printed.value,
    doubt: 'barcodeDisagrees',
    alternatives: [printed.value, ...others],
  };
}

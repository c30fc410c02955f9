import type { DoubtReason } from '@/core/contract';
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
  const contradictions = own.filter((claim) => !states(claim.value));
  const agrees =
    own.length > 0 ? contradictions.length === 0 : Boolean(kind) && claims.some(contains);
  return { agrees, contradictions };
}

/** Codes in unknown payloads that differ from the value only in twin characters. */
function twinsInPayloads(value: string, claims: BarcodeClaim[]): string[] {
  return claims
    .flatMap((claim) => (claim.kind === 'unknown' ? claim.value.split(/[^\w./-]+/) : []))
    .filter((code) => bonesOf(code) === bonesOf(value));
}

function confirmed(printed: Candidate, field: Field, claims: BarcodeClaim[]): Candidate {
  // An unknown payload vouches for the characters that were read, not for what they mean.
  const settled: DoubtReason[] = ['lookAlike', 'faint'];
  if (twinsInPayloads(printed.value, claims).length > 0) settled.push('cutOff', 'unusualShape');
  if (claims.some(({ kind }) => kind === CLAIM_KINDS[field])) {
    settled.push('cutOff', 'unusualShape', 'noCaption', 'severalCandidates', 'readerUnsure');
  }
  const doubt = printed.doubt && settled.includes(printed.doubt) ? undefined : printed.doubt;
  return { ...printed, doubt, barcodeAgrees: true };
}

function disputed(printed: Candidate, field: Field, encoded: string[]): Candidate {
  const { value, doubt, alternatives = [] } = printed;
  // Some payloads leave out part of the printed code, so only print in doubt gives way.
  const fuller = encoded.filter((code) => !bare(value).includes(bare(code)));
  const twin = fuller.find((code) => bonesOf(code) === bonesOf(value));
  const better = twin ?? (doubt && doubt !== 'viewsDisagree' ? fuller[0] : undefined);
  return {
    ...printed,
    value: field === 'expirationRaw' ? value : (better ?? value),
    doubt: doubt === 'viewsDisagree' ? doubt : 'barcodeDisagrees',
    alternatives: [value, ...encoded, ...alternatives],
  };
}

/** A barcode that nothing in the print bears out may be on a sticker, or on a box behind. */
function fromBarcodeAlone(
  own: BarcodeClaim[],
  claims: BarcodeClaim[],
  rawText: string,
): Candidate | undefined {
  const [claim, rival] = own;
  if (!claim) return undefined;
  const filled = { value: claim.value, place: claim.place, excerpts: [], score: CONVINCING };
  if (rival)
    return { ...filled, doubt: 'severalCandidates', alternatives: own.map(({ value }) => value) };
  const isBorneOut = claims.some(({ value }) => bonesOf(rawText).includes(bonesOf(value)));
  return isBorneOut ? { ...filled, barcodeAgrees: true } : { ...filled, doubt: 'notOnPhoto' };
}

/** The printed value as barcodes confirm or dispute it, or a barcode's own where none is printed. */
export function checkAgainstBarcodes(
  field: Field,
  printed: Candidate | undefined,
  claims: BarcodeClaim[],
  rawText: string,
): Candidate | undefined {
  const { agrees, contradictions } = barcodeVerdict(field, printed?.value ?? '', claims);
  if (!printed) return fromBarcodeAlone(contradictions, claims, rawText);

  const twins = agrees || !CLAIM_KINDS[field] ? [] : twinsInPayloads(printed.value, claims);
  const encoded = [...contradictions.map(({ value }) => value), ...twins];
  if (encoded.length > 0) return disputed(printed, field, encoded);
  return agrees ? confirmed(printed, field, claims) : printed;
}

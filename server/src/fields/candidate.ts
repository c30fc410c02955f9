import type { DoubtReason, Place, ReplyField } from '@/core/contract';

import { sharePrint, type Excerpt } from './label/excerpt';

export type Field = Exclude<ReplyField, 'unit'>;

/** Something on the label that may be a field's value. */
export interface Candidate {
  /** As a person would write it: a quantity has its unit. */
  value: string;
  /** The print that it was read from. A value known only from a barcode has a `place` instead. */
  excerpts: Excerpt[];
  place?: Place;
  /** The weight of the evidence for it. */
  score: number;
  doubt?: DoubtReason;
  /** Other readings of the same print. */
  alternatives?: string[];
  barcodeAgrees?: boolean;
  /** Another photo shows a different value for the field, and may be of another label. */
  hasOtherLabel?: boolean;
}

/** A candidate that scores less is not offered at all. */
export const PLAUSIBLE = 2;
/** A candidate that scores less is offered with a doubt. */
export const CONVINCING = 4.5;

export const haveSamePrint = (a: Candidate, b: Candidate) =>
  a.excerpts.some((own) => b.excerpts.some((other) => sharePrint(own, other)));

/** Adds up kinds of evidence, each present to a degree from 0 to 1. */
export function weigh<Kind extends string>(
  weights: Record<Kind, number>,
  evidence: Record<NoInfer<Kind>, number | boolean>,
): number {
  let score = 0;
  for (const kind in weights) score += weights[kind] * Number(evidence[kind]);
  return score;
}

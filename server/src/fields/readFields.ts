import { REPLY_FIELDS, type FieldEvidence, type LabelReading } from '@/core/contract';

import type { Maker } from '../knowledge/makers/maker';
import { placeOf, rawSpanOf } from '../transcript/places';
import type { Candidate } from './candidate';
import { chooseFields } from './chooseFields';
import type { Label } from './label/label';
import { mentionFinder } from './maker/mentions';

export type FieldReading = Omit<LabelReading, 'rawText' | 'metadata' | 'modelVersion' | 'lines'>;

const MOST_ALTERNATIVES = 3;

function evidenceFor(label: Label, candidate?: Candidate): FieldEvidence {
  if (!candidate) return { doubt: 'notFound' };
  const { value, excerpts, doubt, barcodeAgrees } = candidate;
  const [first] = excerpts;
  const others = [...new Set(candidate.alternatives)].filter((other) => other !== value);
  return {
    place: first ? placeOf(label, first.line, first) : candidate.place,
    spans: excerpts.map((excerpt) => rawSpanOf(excerpt.line, excerpt)),
    ...(doubt && { doubt, alternatives: others.slice(0, MOST_ALTERNATIVES) }),
    ...(barcodeAgrees && { barcodeAgrees }),
  };
}

/** Reads a label's fields, each with its evidence, knowing these makers. */
export function fieldReader(makers: Maker[]) {
  const findMentions = mentionFinder(makers);
  return (label: Label): FieldReading => {
    const { fields, size } = chooseFields(label, findMentions(label));
    const evidence = Object.fromEntries(
      Object.entries(fields).map(([field, candidate]) => [field, evidenceFor(label, candidate)]),
    );
    return {
      reagentName: fields.reagentName?.value ?? null,
      manufacturer: fields.manufacturer?.value ?? null,
      catalogNumber: fields.catalogNumber?.value ?? null,
      lotNumber: fields.lotNumber?.value ?? null,
      expirationRaw: fields.expirationRaw?.value ?? null,
      quantity: size?.quantity ?? null,
      unit: size?.unit ?? null,
      uncertain: REPLY_FIELDS.filter(
        (field) => evidence[field === 'unit' ? 'quantity' : field]?.doubt,
      ),
      evidence,
    };
  };
}

import { REPLY_FIELDS, type LabelReading } from '@/core/contract';

import type { Maker } from '../knowledge/makers/maker';
import { chooseFields } from './chooseFields';
import { evidenceFor } from './evidence';
import type { Label } from './label/label';
import { mentionFinder } from './maker/mentions';

type FieldReading = Omit<LabelReading, 'rawText' | 'metadata' | 'modelVersion' | 'lines'>;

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

import {
  REPLY_FIELDS,
  type FieldEvidence,
  type LabelReading,
  type ReplyField,
} from '@/core/contract';

import type { Field } from '../../fields/candidate';
import { checkValue, valueIn, type Testimony } from './checkValue';
import { closestSpan } from './closestSpan';
import { likeliest, placeModelLines, placeOfName } from './locate';
import { CATALOG, DATE, LOT, SIZE, type ValueKind } from './valueKinds';

/** Names are only located: a model reads words better than the built-in reader does. */
const CHECKED_AS: Partial<Record<Field, ValueKind>> = {
  catalogNumber: CATALOG,
  lotNumber: LOT,
  expirationRaw: DATE,
  quantity: SIZE,
};

const fieldOf = (key: ReplyField): Field => (key === 'unit' ? 'quantity' : key);

/** The built-in reader's readings, to offer where the model has none or doubts its own. */
function ownReadings(field: Field, value: string | null, { reading }: Testimony): FieldEvidence {
  const ownValue = reading && valueIn(reading, field);
  if (!ownValue) return {};
  const { place, alternatives = [] } = reading.evidence?.[field] ?? {};
  return { place, alternatives: [ownValue, ...alternatives].filter((other) => other !== value) };
}

function witnessField(field: Field, answer: LabelReading, testimony: Testimony): FieldEvidence {
  const value = valueIn(answer, field);
  const offers = ownReadings(field, value, testimony);
  if (value === null) return { doubt: 'notFound', ...offers };
  const kind = CHECKED_AS[field];
  const checked = kind
    ? checkValue(field, kind, value, testimony)
    : { place: placeOfName(testimony.transcript, value) };
  const span = kind
    ? likeliest(kind, value, kind.likenesses(value, answer.rawText))
    : closestSpan(value, answer.rawText);
  const modelDoubts = answer.uncertain.some((key) => fieldOf(key) === field);
  return {
    ...(modelDoubts && { doubt: 'readerUnsure', ...offers }),
    ...checked,
    spans: span && [{ start: span.start, end: span.end }],
  };
}

/** The model's answer with evidence and doubts added. Its values and its raw text never change. */
export function crossCheck(answer: LabelReading, testimony: Testimony): LabelReading {
  const evidence: LabelReading['evidence'] = {};
  for (const field of new Set(REPLY_FIELDS.map(fieldOf))) {
    evidence[field] = witnessField(field, answer, testimony);
  }
  return {
    ...answer,
    uncertain: REPLY_FIELDS.filter((key) => evidence[fieldOf(key)]?.doubt),
    lines: placeModelLines(testimony.transcript, answer.rawText),
    evidence,
  };
}

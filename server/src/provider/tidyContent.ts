import { REPLY_FIELDS, type LabelContent } from '@/core/contract';
import type { ScanMode } from '@/core/photoRules';
import { standardUnit } from '@/core/quantity';

import { Refusal } from '../port';

const textOrNull = (text: string | null) => text?.trim() || null;

/** Keeps the first of the items that differ only in case and spacing, and drops blank ones. */
function distinct<Item>(items: Item[], textOf: (item: Item) => string): Item[] {
  const seen = new Set(['']);
  return items.filter((item) => {
    const key = textOf(item).toLowerCase().replace(/\s/g, '');
    return !seen.has(key) && seen.add(key);
  });
}

/** Keeps the contract's promises itself, whether or not the model followed the prompt. */
export function tidyContent(content: LabelContent, mode: ScanMode): LabelContent {
  if (!content.rawText.trim()) throw new Refusal('unreadable', 'The model found no text.');
  const values = {
    reagentName: textOrNull(content.reagentName),
    manufacturer: textOrNull(content.manufacturer),
    catalogNumber: textOrNull(content.catalogNumber),
    lotNumber: textOrNull(content.lotNumber),
    expirationRaw: textOrNull(content.expirationRaw),
    quantity: content.quantity !== null && content.quantity > 0 ? content.quantity : null,
    unit: textOrNull(standardUnit(content.unit ?? '')),
  };
  const lines = content.rawText.split(/\r?\n/);
  return {
    rawText: (mode === 'advanced' ? distinct(lines, String) : lines).join('\n'),
    ...values,
    metadata: distinct(content.metadata, ({ label, value }) => label + value),
    uncertain: REPLY_FIELDS.filter(
      (field) => values[field] === null || content.uncertain.includes(field),
    ),
  };
}

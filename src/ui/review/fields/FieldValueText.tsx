import { isCode } from '@/core/review/fields';
import type { ScanField } from '@/core/scan';
import { Code } from '@/ui/components/Typography';

/** A field's value within a line of text. */
export function FieldValueText({ field, value }: { field: ScanField; value: string }) {
  return isCode(field) ? <Code>{value}</Code> : value;
}

import { SCAN_COLUMNS, type Column } from '@/core/columns';
import { space } from '@/ui/theme';

// At the normal text size. Digits and the mono face run wider than prose and titles.
const CHARACTER_WIDTHS = { text: 7.5, day: 7.5, number: 7.5, moment: 8.2, code: 9 };

export const TABLE_COLUMNS = SCAN_COLUMNS.filter((column) => !column.exportOnly);

// Long prose takes a second line, so that a phone shows the start of a third column.
const WIDEST_PROSE = 136;

function textWidth({ kind, width }: Column): number {
  return Math.min(width * CHARACTER_WIDTHS[kind], kind === 'text' ? WIDEST_PROSE : Infinity);
}

export function tableWidth(fontScale: number): number {
  return TABLE_COLUMNS.reduce(
    (sum, column) => sum + textWidth(column) * fontScale + 2 * space.md,
    2 * space.xs,
  );
}

export const rowLayout = { flexDirection: 'row', paddingHorizontal: space.xs } as const;

/** On a wide screen, columns share the spare room in proportion. */
export function cellLayout(column: Column) {
  return {
    flexBasis: 2 * space.md,
    flexGrow: textWidth(column),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: column.kind === 'number' ? 'flex-end' : 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  } as const;
}

const CELL_LIMIT = 32_767;

// What XML cannot hold (under the u flag, only a lone surrogate matches that range), and an
// underscore that a reader would take for the start of an escape.
const NEEDS_ESCAPE = /[\0-\x08\x0B-\x1F\uD800-\uDFFF\uFFFE\uFFFF]|_(?=[xX][\dA-Fa-f])/gu;
const ESCAPE_OR_CHARACTER = /_x[\dA-F]{4}_|[^]/gu;

function escaped(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Text as a workbook stores it, in as many cells as it needs. No character is cut in two. */
export function cellTexts(text: string): string[] {
  const stored = text.replace(NEEDS_ESCAPE, escaped);
  if (stored.length <= CELL_LIMIT) return [stored];

  const cells: string[] = [];
  let start = 0;
  for (const { 0: character, index } of stored.matchAll(ESCAPE_OR_CHARACTER)) {
    if (index + character.length - start <= CELL_LIMIT) continue;
    cells.push(stored.slice(start, index));
    start = index;
  }
  return [...cells, stored.slice(start)];
}

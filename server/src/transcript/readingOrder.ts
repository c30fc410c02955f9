import { sharedWidth, type Box } from './geometry';
import { bestBy } from './statistics';

interface Run {
  text: string;
  box: Box;
}

/** A paragraph, or a run that stands alone. */
interface Block<T> {
  runs: T[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

// Distances are in line heights.
const ROW_TOLERANCE = 0.55;
const PARAGRAPH_LEADING = 1.6;
const BOX_PADDING = 0.25;

const PARAGRAPH_MIN_LINES = 3;
const PARAGRAPH_MIN_PROSE = 0.6;
const PARAGRAPH_HEIGHT_RATIO = 1.5;
const PROSE_MIN_LETTERS = 16;

const byLevel = (a: Run, b: Run) => a.box.middle - b.box.middle;
const lowerHeight = (a: Box, b: Box) => Math.min(a.height, b.height);
const levelsApart = (a: Box, b: Box) => Math.abs(a.middle - b.middle) / lowerHeight(a, b);
const isProse = ({ text }: Run) =>
  text.replace(/[^\p{Ll}\p{Lo}]/gu, '').length >= PROSE_MIN_LETTERS;
const hasParagraph = <T>(blocks: Block<T>[]) => blocks.some(({ runs }) => runs.length > 1);

/** Adds each run to the nearest chain whose last run it follows, or starts a chain with it. */
function chains<T extends Run>(runs: T[], follows: (last: Box, next: Box) => boolean): T[][] {
  const found: { runs: T[]; last: Box }[] = [];
  for (const run of runs) {
    const open = found.filter(({ last }) => follows(last, run.box));
    const nearest = bestBy(open, ({ last }) => -levelsApart(last, run.box));
    if (nearest) Object.assign(nearest, { runs: [...nearest.runs, run], last: run.box });
    else found.push({ runs: [run], last: run.box });
  }
  return found.map((chain) => chain.runs);
}

const continuesRow = (last: Box, next: Box) =>
  levelsApart(last, next) < ROW_TOLERANCE && sharedWidth(last, next) < lowerHeight(last, next);

const continuesParagraph = (last: Box, next: Box) =>
  levelsApart(last, next) < PARAGRAPH_LEADING &&
  Math.max(last.height, next.height) < PARAGRAPH_HEIGHT_RATIO * lowerHeight(last, next) &&
  [last.left - next.left, (last.left + last.right - next.left - next.right) / 2].some(
    (indent) => Math.abs(indent) < 2 * last.height,
  );

function blockOf<T extends Run>(runs: T[]): Block<T> {
  const boxes = runs.map(({ box }) => box);
  return {
    runs,
    left: Math.min(...boxes.map(({ left, height }) => left + BOX_PADDING * height)),
    right: Math.max(...boxes.map(({ right, height }) => right - BOX_PADDING * height)),
    top: Math.min(...boxes.map(({ middle, height }) => middle - ROW_TOLERANCE * (height / 2))),
    bottom: Math.max(...boxes.map(({ middle, height }) => middle + ROW_TOLERANCE * (height / 2))),
  };
}

function blocksOf<T extends Run>(runs: T[]): Block<T>[] {
  return chains(runs.toSorted(byLevel), continuesParagraph).flatMap((stack) => {
    const isParagraph =
      stack.length >= PARAGRAPH_MIN_LINES &&
      stack.filter(isProse).length >= PARAGRAPH_MIN_PROSE * stack.length;
    return isParagraph ? [blockOf(stack)] : stack.map((run) => blockOf([run]));
  });
}

/** Cuts wherever a strip of blank label runs right through. */
function cut<T>(blocks: Block<T>[], from: 'top' | 'left', to: 'bottom' | 'right'): Block<T>[][] {
  const parts: Block<T>[][] = [];
  let reach = -Infinity;
  for (const block of blocks.toSorted((a, b) => a[from] - b[from])) {
    if (block[from] > reach) parts.push([]);
    parts.at(-1)?.push(block);
    reach = Math.max(reach, block[to]);
  }
  return parts;
}

/** Neighbouring columns of short runs are a table, and stay together to be read across. */
function columnsOf<T>(band: Block<T>[]): Block<T>[][] {
  const columns: Block<T>[][] = [];
  for (const column of cut(band, 'left', 'right')) {
    const previous = columns.at(-1);
    if (previous && !hasParagraph([...previous, ...column])) previous.push(...column);
    else columns.push(column);
  }
  return columns;
}

function readBand<T extends Run>(band: Block<T>[]): T[][] {
  if (band.length === 1 || !hasParagraph(band)) {
    const runs = band.flatMap((block) => block.runs).sort((a, b) => a.box.left - b.box.left);
    const level = (row: T[]) => Math.min(...row.map(({ box }) => box.middle));
    return chains(runs, continuesRow).sort((a, b) => level(a) - level(b));
  }
  const columns = columnsOf(band);
  return (columns.length > 1 ? columns : [band.slice(0, 1), band.slice(1)]).flatMap(readBlocks);
}

function readBlocks<T extends Run>(blocks: Block<T>[]): T[][] {
  return cut(blocks, 'top', 'bottom').flatMap(readBand);
}

/** Rows of side-by-side runs from the top down, except that a paragraph is read to its end. */
export function inReadingOrder<T extends Run>(runs: T[]): T[][] {
  return readBlocks(blocksOf(runs));
}

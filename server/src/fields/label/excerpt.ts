import type { Span } from '@/core/contract';

import type { FlatLine } from '../../transcript/flatten';
import type { Box } from '../../transcript/geometry';
import type { Fragment, WholeLine } from '../../transcript/types';
import { overlaps } from '../wording/spans';

/** A fragment laid flat. Only boxes of one sheet (a photo and a direction of print) compare. */
interface FlatFragment extends Fragment, FlatLine {
  sheet: FlatLine[];
}

export interface LabelLine extends WholeLine {
  fragments: FlatFragment[];
  /** Its index in reading order. */
  position: number;
  /** Print size, where 1 is that of the photo's ordinary text. */
  size: number;
  /** From 0 in the label's body to 1 for text in the background. */
  remoteness: number;
}

/** A part of a line's text. */
export interface Excerpt extends Span {
  line: LabelLine;
}

export const textOf = ({ line, start, end }: Excerpt) => line.text.slice(start, end);

export const wholeOf = (line: LabelLine): Excerpt => ({ line, start: 0, end: line.text.length });

export const onLine = <T extends Excerpt>(line: LabelLine, excerpts: T[]) =>
  excerpts.filter((excerpt) => excerpt.line === line);

export const sharePrint = (a: Excerpt, b: Excerpt) => a.line === b.line && overlaps(a, b);

function boxOf({ start, end }: Span, { box, indexes, offsets }: FlatFragment): Box | undefined {
  const isShown = (index: number) => index >= start && index < end;
  const [first, last] = [
    offsets[indexes.findIndex(isShown)],
    offsets[indexes.findLastIndex(isShown)],
  ];
  if (first === undefined || last === undefined) return undefined;
  return { ...box, left: first - box.height / 4, right: last + box.height / 4 };
}

/** The boxes of two excerpts, for each sheet that shows both. */
export function boxPairs(a: Excerpt, b: Excerpt): [Box, Box][] {
  return a.line.fragments.flatMap((own): [Box, Box][] => {
    const other = b.line.fragments.find(({ sheet }) => sheet === own.sheet);
    const [first, second] = other ? [boxOf(a, own), boxOf(b, other)] : [];
    return first && second ? [[first, second]] : [];
  });
}

import { spansOf } from '@/core/matches';

import { sharedWidth, type Box } from '../../transcript/geometry';
import { bestBy } from '../../transcript/statistics';
import { ramp } from '../ramp';
import { blanked } from '../wording/spans';
import { takesWords, type Caption } from './captions';
import { boxPairs, onLine, textOf, wholeOf, type Excerpt, type LabelLine } from './excerpt';

/** Text that begins where a caption's value would, and runs to the next caption. */
export interface Slot extends Excerpt {
  caption: Caption;
  /** From 0 to 1: how surely the caption speaks of this text. */
  strength: number;
}

interface Print {
  lines: LabelLine[];
  captions: Caption[];
}

type Fit = (caption: Box, value: Box) => number;

/** Marks, "No." and a date's format may part a caption from its value. */
const LEADER = /^(?:[^\p{L}\p{N}<>≤≥+-]|-+(?!\d)|N[o°º]?[.°º:]|No\b|(?:YY|MM|DD|AA|JJ)+\b)*/u;

const holdsValue = (slot: Slot) =>
  (takesWords(slot.caption) ? /\p{L}{2}/u : /\d|\b[A-Z]{4}/).test(textOf(slot));
const isFilled = (slot: Slot) =>
  slot.strength > 0.7 * slot.caption.certainty &&
  holdsValue({ ...slot, end: Math.min(slot.end, slot.start + 10) });

const heightOf = (a: Box, b: Box) => (a.height + b.height) / 2;

const toTheRight: Fit = (caption, value) => {
  const height = heightOf(caption, value);
  const gap = (value.left - caption.right) / height;
  const drift = Math.abs(value.middle - caption.middle) / height;
  return gap < -0.7 ? 0 : 0.95 * ramp(drift, 1.1, 0.25) * ramp(gap, 22, 3);
};

const under: Fit = (caption, value) => {
  const height = heightOf(caption, value);
  const drop = (value.middle - caption.middle) / height;
  const alignment = ramp(sharedWidth(caption, value) / height, -1, 0.5);
  return drop < 0.5 ? 0 : 0.8 * ramp(drop, 3, 1.5) * alignment;
};

const over: Fit = (caption, value) => 0.55 * under(value, caption);

/** From an index of a line, past any leader, to the next caption. */
function textFrom({ captions }: Print, line: LabelLine, from: number): Excerpt {
  const next = onLine(line, captions).find((caption) => caption.end > from);
  const end = Math.max(from, next?.start ?? line.text.length);
  return { line, start: from + (LEADER.exec(line.text.slice(from, end))?.[0].length ?? 0), end };
}

function slotsBeside(
  print: Print,
  caption: Caption,
  fit: Fit,
  views = caption.line.fragments,
): Slot[] {
  const fitOf = (value: Excerpt) =>
    Math.max(0, ...boxPairs(caption, value).map((boxes) => fit(...boxes)));
  const others = print.lines.filter((line) => line !== caption.line && /\w\w|\d/.test(line.text));
  // Each view has its own say, since they may not show the same value there.
  const nearest = views.flatMap(({ sheet }) => {
    const shown = others.filter((line) => line.fragments.some((view) => view.sheet === sheet));
    return bestBy(shown, (line) => fitOf(wholeOf(line)) * ramp(line.text.length, -2, 4)) ?? [];
  });
  // Under a row of captions, the values of several columns may have been read as one line.
  const inRow =
    fit !== toTheRight &&
    onLine(caption.line, print.captions).some(({ kind }) => kind !== caption.kind);
  return [...new Set(nearest)].map((line) => {
    const words = inRow ? spansOf(/\S+/g, line.text).map((word) => ({ line, ...word })) : [];
    const strength = caption.certainty * fitOf(wholeOf(line));
    return { ...textFrom(print, line, bestBy(words, fitOf)?.start ?? 0), caption, strength };
  });
}

/** Among other words, a caption's word is likelier prose than the head of a column. */
function isAmongWords({ captions }: Print, { line, kind }: Caption): boolean {
  const words = blanked(line.text, onLine(line, captions)).match(/(?![YMDAJ]{3})\p{L}{3,}/gu);
  return (words?.length ?? 0) > (kind === 'decoy' ? 0 : 2);
}

function slotsOf(print: Print, caption: Caption): Slot[] {
  const { line, kind, certainty } = caption;
  const after = { ...textFrom(print, line, caption.end), caption, strength: certainty };
  // In "Charge/Lot", the last of the translations finds the value.
  if (
    onLine(line, print.captions).some((next) => next.kind === kind && next.start === after.start)
  ) {
    return [];
  }
  if (holdsValue(after)) {
    const lacking = line.fragments.filter(({ indexes }) => Math.max(...indexes) < after.start);
    return [after, ...slotsBeside(print, caption, toTheRight, lacking)];
  }
  if (isAmongWords(print, caption)) return [after];

  const beside: Slot[] = [];
  for (const fit of after.end === line.text.length ? [toTheRight, under, over] : [under, over]) {
    if (!beside.some(isFilled)) beside.push(...slotsBeside(print, caption, fit));
  }
  return [after, ...beside];
}

/** Each place where the value of each caption may stand: after it, or else beside it. */
export function findSlots(print: Print): Slot[] {
  return print.captions
    .flatMap((caption) => slotsOf(print, caption))
    .filter(({ start, end, strength }) => end > start && strength > 0)
    .sort((a, b) => b.strength - a.strength);
}

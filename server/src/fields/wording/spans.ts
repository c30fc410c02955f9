import type { Span } from '@/core/contract';

export const lengthOf = ({ start, end }: Span) => end - start;

export const overlaps = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const covers = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

/** The text with these spans overwritten by tabs. Every other character keeps its index. */
export function blanked(text: string, spans: Span[]): string {
  return spans.reduce(
    (rest, span) => rest.slice(0, span.start) + '\t'.repeat(lengthOf(span)) + rest.slice(span.end),
    text,
  );
}

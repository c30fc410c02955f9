export interface Size {
  width: number;
  height: number;
}

/**
 * The sizes that bring a photo down to a long edge; none when it fits already. No step is more
 * than a halving, because Android skips pixels in a larger one, and thin strokes with them.
 */
export function shrinkSteps({ width, height }: Size, longEdge: number): Size[] {
  const longest = Math.max(width, height);
  const steps: Size[] = [];
  for (let edge = longEdge; edge < longest; edge *= 2) {
    const scale = edge / longest;
    steps.unshift({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
  }
  return steps;
}

/**
 * The lengths that bring an edge down to a limit; none when it fits already. No step is more than
 * a halving, because Android skips pixels in a larger one, and thin strokes with them.
 */
export function shrinkSteps(length: number, limit: number): number[] {
  return length <= limit ? [] : [...shrinkSteps(length, 2 * limit), limit];
}

import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after a control appears, or moves to another `place`. Where it comes to lie
 * under the finger, it must not catch the second tap of a double tap.
 */
export function usePastDoubleTap(place = 0): boolean {
  const [settledAt, setSettledAt] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(place), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return settledAt === place;
}

/** 0 at `from`, 1 at `to`, in proportion between them and level beyond. */
export const ramp = (value: number, from: number, to: number) =>
  Math.min(Math.max((value - from) / (to - from), 0), 1);

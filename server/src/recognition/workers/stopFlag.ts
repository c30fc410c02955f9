/** Shared between threads: once it is raised, workers pass over the jobs that carry it. */
export type StopFlag = Int32Array;

export const newStopFlag = (): StopFlag => new Int32Array(new SharedArrayBuffer(4));

export const raise = (flag: StopFlag) => Atomics.store(flag, 0, 1);

export function throwIfRaised(flag: StopFlag): void {
  if (Atomics.load(flag, 0)) throw new Error('The request has ended.');
}

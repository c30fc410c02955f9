import { JOBS, type Job } from '@/core/jobs';

import type { FileStore } from '../device/deviceServices';

const markerOf = (job: Job) => `unfinished/${job}.job`;

/** Keeps a marker file while the work runs. A full disk may refuse it; the work goes ahead. */
export async function asJob<Result>(files: FileStore, job: Job, work: () => Promise<Result>) {
  await files.append(markerOf(job), job).catch(() => {});
  try {
    return await work();
  } finally {
    await files.remove([markerOf(job)]).catch(() => {});
  }
}

/** The jobs that the app was closed in the middle of. Each is given once. */
export async function takeUnfinishedJobs(files: FileStore): Promise<Job[]> {
  const markers = await Promise.all(JOBS.map((job) => files.uriOf(markerOf(job))));
  const jobs = JOBS.filter((_, index) => markers[index]);
  await files.remove(jobs.map(markerOf));
  return jobs;
}

/** Work that leaves no sign on a record when it is cut off, so the next start has to say so. */
export const JOBS = ['addPhotos', 'reExtract', 'export', 'delete'] as const;
export type Job = (typeof JOBS)[number];

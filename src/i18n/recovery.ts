import type { Job } from '@/core/jobs';

export const recoveryText = {
  photosRecovered: 'Lotmark was closed while you chose photos. They are here.',
  unfinishedTitle: 'Lotmark was interrupted',
  unfinished: {
    addPhotos: 'A photo was still being added. Check the photos of your newest draft.',
    reExtract: 'A re-extract did not finish. The record is unchanged.',
    export: 'An export did not finish, and no file was shared. Generate it again.',
    delete: 'A deletion was under way. If those scans are still listed, delete them again.',
  } satisfies Record<Job, string>,
};

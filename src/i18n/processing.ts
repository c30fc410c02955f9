import { counted } from './common';

export const processingText = {
  title: 'Processing',
  reading: 'Reading the label',
  readingBody: (photos: number) =>
    photos > 1
      ? `Joining ${counted(photos, 'photo')} into one record.`
      : 'This usually takes a few seconds.',
  kept: 'The scan is kept on this device.',
  saveAsDraft: 'Save as draft',
};

import type { FailureWording } from '@/core/extractionFailure';

import { storageFaultText } from './common';

export const failureWording: FailureWording = {
  timedOut: 'Extraction timed out',
  busy: 'Service busy, try again shortly',
  unreadable: 'Could not read label',
  unreachable: 'Could not reach the reading service',
  notAllowed: 'This build of Lotmark is not allowed to use the reading service',
  serviceFault: 'The reading service needs attention from whoever runs it',
  requestRefused: 'The reading service did not understand the request',
  wrongPhotoCount: 'Standard mode needs 1 photo, and Advanced mode 3 to 5',
  photoDamaged: 'A photo of this scan is damaged',
  photoTooLarge: 'A photo is too large for the reading service',
  photoMissing: 'A photo of this scan is missing from the device',
  interrupted: 'Extraction was interrupted',
  storageFull: storageFaultText.full,
  notStored: storageFaultText.other,
};

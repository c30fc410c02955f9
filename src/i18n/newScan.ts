import { MOST_PHOTOS } from '@/core/draft';
import type { ScanMode } from '@/core/photoRules';

import { commonText, counted } from './common';

export const newScanText = {
  title: 'New scan',
  mode: 'Mode',
  tips: {
    standard: {
      title: 'Fill the frame with the label',
      body: 'One photo is enough for a clear label. For a small or curved one, use Advanced.',
    },
    advanced: {
      title: 'Turn the vial between photos',
      body: 'Take 3 to 5 overlapping photos of one label. They become one record.',
    },
  },
  firstPhoto: 'Photograph the label',
  preparing: 'Preparing photo',
  camera: 'Camera',
  library: 'Library',
  extract: 'Extract',
  typeRecord: 'Type the record',
  openSettings: 'Open settings',
  notSaved: 'The change was not saved',
  savedAsDraft: 'Saved as draft',
  changePhotos: 'Change photos',
  blocks: {
    offline: {
      title: commonText.willExtract,
      body: 'You are offline. Photos are kept as a draft.',
    },
    noRelay: {
      title: 'This build has no reading service',
      body: 'Add a photo for the record, then type its fields.',
    },
  },
  problems: {
    tooMany: {
      title: `Maximum ${MOST_PHOTOS} images`,
      body: 'Remove one to make room for another.',
    },
    notAnImage: {
      title: 'A file could not be opened as an image',
      body: 'It was left out. Choose a photo, such as a JPEG or PNG.',
    },
    tooLarge: {
      title: 'A photo is over 4 MB even after resizing',
      body: 'It was left out. Take it again with a plainer background.',
    },
    cameraDenied: {
      title: 'Camera access is off',
      body: 'Lotmark needs the camera to photograph labels. Allow it in the device’s settings.',
    },
    libraryDenied: {
      title: 'Photo access is off',
      body: 'Lotmark needs it to read the label photos you choose. Allow it in the device’s settings.',
    },
    noCamera: {
      title: 'No camera is available',
      body: 'This device has none, or another app is using it. You can still choose from the library.',
    },
    shotFailed: { title: 'The photo was not taken', body: 'Try again.' },
  },
  secondPhoto: {
    title: 'Standard mode takes one photo',
    body: 'Replace the first photo with the new one, or keep both in Advanced mode.',
    keepBoth: 'Keep both',
    replace: 'Replace',
  },
  leaving: {
    title: 'Keep this scan as a draft?',
    body: 'A draft waits in Scans with its photos until you extract it.',
    discard: 'Discard',
    keep: 'Keep draft',
    notDiscarded: 'The draft was not discarded',
  },
};

/** Why Extract is disabled. `shortfall` is negative when there are too many photos. */
export function photoCountHint(mode: ScanMode, count: number, shortfall: number): string {
  if (shortfall < 0) return `Remove ${counted(-shortfall, 'photo')}, or switch to Advanced`;
  if (count > 0) return `Add ${counted(shortfall, 'more photo')}`;
  return mode === 'standard' ? 'Add 1 photo' : 'Add 3 to 5 photos';
}

import type { DateFormat } from '@/core/expiry';
import type { ScanMode } from '@/core/photoRules';

const CONFIRMATION_WORD = 'DELETE';

export const settingsText = {
  defaultMode: 'Default mode',
  modeHints: {
    standard: 'One photo, for clear and flat labels.',
    advanced: '3 to 5 photos of one label, for small or curved ones.',
  } satisfies Record<ScanMode, string>,
  dateFormat: 'Date format',
  dateFormats: {
    iso: 'Year first',
    dmy: 'Day first',
    mdy: 'Month first',
  } satisfies Record<DateFormat, string>,
  notSaved: 'The setting was not saved',
  exports: 'Export',
  keepImages: 'Keep images after export',
  keepImagesHint:
    'When off, Lotmark offers to remove the photos of confirmed records after each export.',
  lastExport: 'Last export',
  neverExported: 'Never',
  privacy: {
    title: 'Privacy',
    device: {
      title: 'Records stay on this device',
      body: 'Records and photos are left out of its cloud backup. If it is lost, an export is the only copy that survives.',
    },
    relay: {
      title: 'Photos leave only to be read',
      body: 'When you extract, they go over TLS to your lab’s Lotmark relay, which stores nothing.',
    },
    provider: {
      title: 'Your lab decides who else sees them',
      body: 'The relay passes photos on only if your lab has set up a vision provider. It asks the provider not to keep them, but the provider’s own retention rules apply.',
    },
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    body: 'Every scan, photo, setting and export file in Lotmark is deleted. Your photo library and the files you have shared stay. This cannot be undone.',
    word: CONFIRMATION_WORD,
    prompt: `Type ${CONFIRMATION_WORD} to confirm`,
    confirm: 'Delete all',
    failed: 'The data was not deleted',
    done: 'All data deleted',
  },
  version: (version = '') => `Lotmark ${version}`,
};

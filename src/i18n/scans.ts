import { commonText, counted } from './common';

export const scansText = {
  newScan: 'New scan',
  export: 'Export',
  empty: {
    title: 'No scans yet',
    body: 'Photograph a reagent label, and Lotmark turns it into a record to search and export.',
  },
  row: {
    unnamed: 'Unnamed reagent',
    lot: 'Lot',
    noLot: 'No lot number',
    expiry: (day: string) => `Exp ${day}`,
    reading: 'Reading the label',
    ready: 'Ready to extract',
    offline: commonText.willExtract,
    noRelay: 'Open it to type the record',
    resume: 'Continue',
  },
  offline: {
    title: 'You are offline',
    body: 'New scans wait as drafts.',
  },
  waiting: {
    title: (count: number) => `${counted(count, 'draft')} waiting`,
    extractAll: 'Extract all',
    progress: (position: number, total: number) => `Extracting ${position} of ${total}`,
    stop: 'Stop',
  },
};

export const selectionText = {
  select: 'Select',
  title: (count: number) => `${count.toLocaleString('en-US')} selected`,
  all: 'Select all',
  none: 'Select none',
  hidden: (count: number) => `Includes ${counted(count, 'scan')} that the search hides.`,
  deletion: {
    title: (count: number) => `Delete ${counted(count, 'scan')}?`,
    body: 'Photos, raw text and history are deleted too. This cannot be undone.',
    failed: 'Not deleted',
    done: (count: number) => `${counted(count, 'scan')} deleted`,
  },
};

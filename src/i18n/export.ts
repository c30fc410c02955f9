import type { ExportFormat, ExportWording } from '@/core/exportJob';
import type { ExportSummary } from '@/core/exportSummary';

import { columnTitles } from './columns';
import { counted, metadataKindNames, modeNames, statusNames } from './common';

const records = (count: number) => counted(count, 'record');

const formatNames: Record<ExportFormat, string> = { xlsx: 'XLSX', csv: 'CSV', json: 'JSON' };

export const exportText = {
  title: 'Export',
  generate: 'Generate',
  cannotRead: 'Could not read the records',
  plan: (count: number, format: ExportFormat) =>
    count === 0 ? 'No records to export' : `${records(count)} as ${formatNames[format]}`,

  scope: {
    title: 'Scope',
    names: { selected: 'Selected', filtered: 'Filtered', all: 'All' },
    count: records,
    matching: (count: number, search: string) => `${records(count)} matching “${search}”`,
    noSelection: 'Select records on Scans first',
    noSearch: 'Search on Scans or Table first',
  },

  unsettled: {
    title: ({ unconfirmed, marked }: ExportSummary) =>
      [
        unconfirmed > 0 && `${records(unconfirmed)} not confirmed`,
        marked > 0 && `${records(marked)} with fields to check`,
      ]
        .filter(Boolean)
        .join('\n'),
    body: 'Included, and flagged in the file.',
  },

  format: {
    title: 'Format',
    names: formatNames,
    hints: {
      xlsx: 'For spreadsheets. Keeps every lot and catalog number exactly as it is.',
      json: 'For scripts and electronic lab notebooks. Exact values, with metadata nested.',
    },
  },

  csv: {
    destination: 'Destination',
    destinations: {
      spreadsheet: { label: 'Spreadsheet', hint: 'Shows µ correctly and runs no formulas' },
      lims: { label: 'LIMS import', hint: 'Exact values, with nothing added' },
    },
    fragileTitle: (count: number) => `A spreadsheet could change ${counted(count, 'code')}`,
    fragileBody: (example: string) => `CSV cannot protect a code like ${example}. XLSX can.`,
    useXlsx: 'Use XLSX',
  },

  contents: {
    title: 'Contents',
    rawText: { label: 'Include raw text', hint: 'Everything read from each label' },
    metadata: { label: 'Include metadata', hint: 'QC stamps, batch codes, certifications' },
  },

  progress: {
    label: 'Export progress',
    reading: (done: number, total: number) =>
      `${done.toLocaleString('en-US')} of ${records(total)}`,
    writing: 'Writing the file…',
  },

  outcome: {
    done: (fileName: string) => `Generated ${fileName}`,
    notWritten: 'Could not write the file',
    notShared: {
      title: 'Could not open the share sheet',
      body: 'Nothing was exported. Try again.',
    },
  },

  photos: {
    title: (count: number) => `Remove ${counted(count, 'photo')}?`,
    body: (count: number) =>
      `“Keep images after export” is off. This removes the photos of ${counted(count, 'confirmed record')} with nothing left to check. Fields and raw text stay.`,
    warning: 'Photos are not in the exported file, and cannot be brought back.',
    keep: 'Keep photos',
    remove: 'Remove photos',
    removed: (count: number) => `${counted(count, 'photo')} removed`,
    notRemoved: 'Could not remove the photos',
  },
};

export const exportWording: ExportWording = {
  titles: {
    ...columnTitles,
    metadata: 'Metadata',
    rawText: 'Raw text',
    kind: 'Kind',
    label: 'Label',
    value: 'Value',
  },
  statuses: statusNames,
  modes: modeNames,
  metadataKinds: metadataKindNames,
};

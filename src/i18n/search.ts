import { counted } from './common';

export const searchText = {
  label: 'Search',
  placeholder: 'Name, lot, catalog or label text',
  clear: 'Clear search',
  found: (count: number) => `${counted(count, 'scan')} found`,
  noMatch: {
    title: 'No scans match',
    body: 'Every word must match. Try fewer words, or just a part of the lot number.',
    action: 'Show all scans',
  },
  notLoaded: 'Scans could not be loaded',
};

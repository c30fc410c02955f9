import { sharedState } from './sharedState';

/** The one search that Scans, Table and Export filter by. */
export const { useValue: useSearch, set: setSearch } = sharedState('');

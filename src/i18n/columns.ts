import type { ColumnKey } from '@/core/columns';

import { fieldNames } from './common';

export const columnTitles: Record<ColumnKey, string> = {
  ...fieldNames,
  expirationRaw: 'Expiry text',
  status: 'Status',
  uncertainFields: 'Fields to check',
  createdAt: 'Scanned',
  updatedAt: 'Updated',
  mode: 'Mode',
  modelVersion: 'Model version',
  id: 'Scan ID',
};

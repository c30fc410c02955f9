export const EXPORT_FORMATS = ['xlsx', 'csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportJob {
  id: string;
  createdAt: string;
  format: ExportFormat;
  scanIds: string[];
  fileUri: string;
  includeRaw: boolean;
}

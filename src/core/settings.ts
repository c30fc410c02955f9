import type { DateFormat } from './expiry';
import type { ScanMode } from './photoRules';

export interface Settings {
  defaultMode: ScanMode;
  dateFormat: DateFormat;
  keepImages: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultMode: 'standard',
  dateFormat: 'iso',
  keepImages: true,
};

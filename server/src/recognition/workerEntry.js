import { register } from 'tsx/esm/api';

// On Node 20 a worker thread does not inherit the TypeScript loader.
register();

export const { findRibbons, readRibbon, scanBarcodes } = await import('./worker.ts');

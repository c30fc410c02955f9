export type ScanStatus = 'draft' | 'processing' | 'extracted' | 'confirmed' | 'failed';

export type StatusEvent = 'extract' | 'read' | 'fail' | 'cancel' | 'save';

const MOVES: Record<ScanStatus, Partial<Record<StatusEvent, ScanStatus>>> = {
  draft: { extract: 'processing', save: 'confirmed' },
  failed: { extract: 'processing', cancel: 'draft', save: 'confirmed' },
  processing: { read: 'extracted', fail: 'failed', cancel: 'draft', save: 'confirmed' },
  extracted: { save: 'confirmed' },
  confirmed: {},
};

/** An event with no move keeps the status, as a re-extract must, however it ends. */
export function nextStatus(status: ScanStatus, event: StatusEvent): ScanStatus {
  return MOVES[status][event] ?? status;
}

/** Whether Retry applies: the scan has neither a reading nor a saved record. */
export function awaitsExtraction(status: ScanStatus): boolean {
  return MOVES[status].extract !== undefined;
}

import type { LabelReading } from '../contract';
import type { ReviewField } from '../scan';

export interface KeptReading {
  id: string;
  createdAt: string;
  photoCount: number;
  reply: LabelReading;
}

export interface Change {
  cause: 'edit' | 'accept' | 'reading';
  subject: ReviewField | 'metadata' | 'rawText' | 'status';
  /** For metadata, the item's kind, label and value as JSON. */
  oldValue: string | null;
  newValue: string | null;
}

export interface KeptChange extends Change {
  createdAt: string;
}

/** Both oldest first. */
export interface History {
  readings: KeptReading[];
  changes: KeptChange[];
}

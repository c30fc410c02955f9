import type { Point } from '@/core/contract';

/** Pixels of the upright photo, clockwise from the text's own top left. */
export type Corners = [Point, Point, Point, Point];

export interface Glyph {
  char: string;
  confidence: number;
  /** The next most likely character at this place. */
  runnerUp?: { char: string; confidence: number };
  /** The character's centre on the photo. */
  at: Point;
}

export interface TextLine {
  text: string;
  /** One for each index of `text`, spaces included. */
  glyphs: Glyph[];
  corners: Corners;
  /** Across the line, in pixels: a measure of print size. */
  height: number;
}

export interface Barcode {
  format: string;
  /** The payload as encoded; GS1 fields end at ASCII 29. */
  text: string;
  isGs1: boolean;
  corners: Corners;
}

export interface PhotoText {
  width: number;
  height: number;
  lines: TextLine[];
  barcodes: Barcode[];
}

export interface TextRecognizer {
  /** One result for each JPEG. Rejects with a `Refusal` for a photo that does not decode. */
  recognize(photos: Uint8Array[], signal: AbortSignal): Promise<PhotoText[]>;
  close(): Promise<void>;
}

import type { PhotoText, TextLine } from '../recognition/types';

/** One photo's sight of a printed line, or of a part of it. */
export interface Fragment {
  image: number;
  line: TextLine;
  /** For each index of `line.text`, its index in the whole line's text, or -1 if it lost out. */
  indexes: number[];
}

/** A printed line, joined from every view that shows some of it. */
export interface WholeLine {
  text: string;
  /** Where `text` stands in the transcript's `rawText`. */
  start: number;
  fragments: Fragment[];
}

/** The label's text in reading order. With one photo, each line has one fragment. */
export interface Transcript {
  rawText: string;
  lines: WholeLine[];
  photos: PhotoText[];
}

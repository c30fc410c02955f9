import type { LabelReading } from '@/core/contract';

import { surveyLabel } from './fields/label/label';
import { fieldReader } from './fields/readFields';
import { MAKERS } from './knowledge/makers';
import { findMetadata } from './metadata/findMetadata';
import { Refusal, type LabelReader } from './port';
import type { TextRecognizer } from './recognition/types';
import { placedLines } from './transcript/places';
import { transcribe } from './transcript/transcribe';
import type { Transcript } from './transcript/types';

const MODEL_VERSION = 'lotmark-reader-1 (PP-OCRv4)';
/** Grain and shadows in a photo of nothing are read as a stray character or two. */
const REAL_TEXT = /[\p{L}\d]{3}|\p{sc=Han}{2}/u;

/** The step from a label's text to its reading. It throws a `Refusal` when there is no text. */
export function transcriptReader(makers = MAKERS) {
  const readFields = fieldReader(makers);
  return (transcript: Transcript): LabelReading => {
    if (!REAL_TEXT.test(transcript.rawText)) {
      throw new Refusal('unreadable', 'No text was found on the photos.');
    }
    const label = surveyLabel(transcript);
    const fields = readFields(label);
    return {
      rawText: label.rawText,
      ...fields,
      metadata: findMetadata(label, fields),
      modelVersion: MODEL_VERSION,
      lines: placedLines(label),
    };
  };
}

/** Reads labels on this machine, with no provider. */
export function createBuiltInReader(recognizer: TextRecognizer, makers = MAKERS): LabelReader {
  const readTranscript = transcriptReader(makers);
  return {
    read: async (photos, _mode, signal) =>
      readTranscript(transcribe(await recognizer.recognize(photos, signal))),
  };
}

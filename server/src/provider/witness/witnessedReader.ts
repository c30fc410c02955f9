import { barcodeClaims } from '../../barcodes/claims';
import { transcriptReader } from '../../builtInReader';
import { Refusal, type LabelReader } from '../../port';
import type { PhotoText, TextRecognizer } from '../../recognition/types';
import { transcribe } from '../../transcript/transcribe';
import type { Testimony } from './checkValue';
import { crossCheck } from './crossCheck';

/**
 * A vision model swaps a meaningless code for a plausible one and seldom says so, so the built-in
 * reader looks at the same photos meanwhile. If either fails, the request does.
 */
export function withSecondWitness(model: LabelReader, recognizer: TextRecognizer): LabelReader {
  const readTranscript = transcriptReader();

  function testify(photos: PhotoText[]): Testimony {
    const seen = { transcript: transcribe(photos), claims: barcodeClaims(photos) };
    try {
      return { ...seen, reading: readTranscript(seen.transcript) };
    } catch (error) {
      // The model may read print that we cannot. Its codes are then flagged as not found.
      if (error instanceof Refusal) return seen;
      throw error;
    }
  }

  return {
    async read(photos, mode, signal) {
      const [answer, testimony] = await Promise.all([
        model.read(photos, mode, signal),
        recognizer.recognize(photos, signal).then(testify),
      ]);
      return crossCheck(answer, testimony);
    },
  };
}

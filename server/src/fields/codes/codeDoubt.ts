import type { Candidate } from '../candidate';
import type { Label } from '../label/label';
import { isFaint, mayBeCutOff, reachesRim } from '../label/legibility';
import { packSuffixOf } from './packSuffix';
import type { PrintedCode } from './printedCodes';
import { digitsIn, fitsShape, runnerUpReadings, twinReadings } from './readings';

interface CodeReading {
  kind: 'lot' | 'catalog';
  value: string;
  shapes: RegExp[];
  /** How surely its caption claims it. */
  caption: number;
}

/** A wrong lot is the costliest mistake, so a lot has to be the clearest. */
const NEEDED_CONFIDENCE = { lot: 0.85, catalog: 0.75 };
const SURE_CAPTION = 0.6;

/** Why a person should compare this code with the label, if they should. */
export function codeDoubt(
  label: Label,
  code: PrintedCode,
  { kind, value, shapes, caption }: CodeReading,
): Pick<Candidate, 'doubt' | 'alternatives'> {
  if (value !== code.text) return { doubt: 'lookAlike', alternatives: [code.text] };

  const hasShape = fitsShape(value, shapes);
  const suffix = packSuffixOf(value);
  // Makers keep O and I out of catalog numbers, so there only a letter is suspect.
  const twins = twinReadings(code).filter(
    (twin) => kind === 'lot' || digitsIn(twin) > digitsIn(value),
  );
  const alternatives = [...runnerUpReadings(code), ...twins].filter(
    (reading) => packSuffixOf(reading) === suffix && (!hasShape || fitsShape(reading, shapes)),
  );
  if (mayBeCutOff(label, code) || (!hasShape && !suffix && reachesRim(code)))
    return { doubt: 'cutOff', alternatives };
  if (alternatives.length > 0) return { doubt: 'lookAlike', alternatives };
  if (isFaint(code, NEEDED_CONFIDENCE[kind])) return { doubt: 'faint' };
  if (caption < SURE_CAPTION && (kind === 'lot' || !(hasShape || suffix)))
    return { doubt: 'noCaption' };
  const isOdd = shapes.length > 0 || code.isDecoy || /[a-z].*[A-Z]|[A-Z].*[a-z]| [A-Z]/.test(value);
  const mayGoOn =
    code.isPartial || /^[^\s,;)\]]/.test(code.line.text.slice(code.end).replace(/^\.$/, ''));
  return (isOdd && !hasShape) || mayGoOn ? { doubt: 'unusualShape' } : {};
}

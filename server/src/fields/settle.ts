import { sightingsOf } from '../transcript/places';
import { mean } from '../transcript/statistics';
import type { Choice } from './assign';
import { CONVINCING, haveSamePrint, type Candidate, type Field } from './candidate';
import { textOf } from './label/excerpt';
import { wholeSightings } from './label/legibility';

/** A rival that scores within this of the choice could as well be right. */
const CLOSE_CALL = 1;
/** A view read with less confidence than this has no vote. */
const VOTING_CONFIDENCE = 0.9;
/** Fields where one character makes another value. */
const EXACT_FIELDS: Field[] = ['lotNumber', 'catalogNumber', 'expirationRaw', 'quantity'];

const bare = (text: string) => text.toUpperCase().replace(/[^\p{L}\d]/gu, '');
const viewsOf = ({ excerpts }: Candidate) =>
  excerpts.flatMap((excerpt) => sightingsOf(excerpt.line, excerpt).map(({ image }) => image));
const valuesOf = (candidates: Candidate[]) => candidates.map(({ value }) => value);

/** What other views read in the same place, unless they are outvoted by two or more. */
function dissentingReadings({ excerpts }: Candidate): string[] {
  return excerpts.flatMap((excerpt) => {
    const votes = wholeSightings(excerpt).filter(
      ({ glyphs }) => mean(glyphs.map(({ confidence }) => confidence)) >= VOTING_CONFIDENCE,
    );
    const against = votes.filter(({ text }) => bare(text) !== bare(textOf(excerpt)));
    return votes.length - 2 * against.length >= 2 ? [] : against.map(({ text }) => text);
  });
}

function doubtOfChoice(field: Field, chosen: Candidate, others: Candidate[]): Candidate['doubt'] {
  const isClose = others.some(({ score }) => chosen.score - score < CLOSE_CALL);
  // One label often carries a brand beside its owner, and either is the maker.
  if (isClose && field !== 'manufacturer') return 'severalCandidates';
  return chosen.score < CONVINCING ? 'readerUnsure' : undefined;
}

/** The chosen value, in doubt if views or rivals dispute it or the evidence is thin. */
export function settle(
  field: Field,
  { chosen, rivals }: Choice = { rivals: [] },
): Candidate | undefined {
  if (!chosen) return undefined;
  const strong = rivals.filter(
    ({ value, score }) =>
      score >= Math.min(CONVINCING, chosen.score - CLOSE_CALL) &&
      !bare(chosen.value).includes(bare(value)),
  );
  const others = strong.filter((rival) => !haveSamePrint(rival, chosen));

  // A strong rival that is never in the same photo may be on another bottle altogether.
  const elsewhere = others.filter(
    (rival) => !viewsOf(rival).some((view) => viewsOf(chosen).includes(view)),
  );
  const disputed = [
    ...(EXACT_FIELDS.includes(field) ? dissentingReadings(chosen) : []),
    ...valuesOf(elsewhere),
  ];
  // Each alternative is one tap from the record, so a garbled or far-fetched rival is left out.
  const worthOffering = strong.filter(
    ({ score, doubt }) =>
      chosen.doubt !== 'lookAlike' && doubt !== 'faint' && chosen.score - score < 2 * CLOSE_CALL,
  );
  return {
    ...chosen,
    hasOtherLabel: field !== 'manufacturer' && elsewhere.length > 0,
    doubt:
      disputed.length > 0
        ? 'viewsDisagree'
        : (chosen.doubt ?? doubtOfChoice(field, chosen, others)),
    alternatives: [...disputed, ...(chosen.alternatives ?? []), ...valuesOf(worthOffering)],
  };
}

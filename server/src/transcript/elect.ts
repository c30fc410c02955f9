import type { TextLine } from '../recognition/types';
import type { Box } from './geometry';
import { bestBy, sum } from './statistics';
import { EDGE_GLYPHS, edgeTrust, shapeOf, type Slot, type Strand } from './strand';

type Ballot = Pick<Slot, 'votes' | 'offset'>;

/** Away from an edge, readers miss characters more often than they invent them. */
const ABSENCE_WEIGHT = 0.4;
/** Confidence is seldom far below 1, so it is sharpened before it counts. */
const CONFIDENCE_POWER = 3;

function weighVotes({ votes }: Ballot, ballots: Ballot[]) {
  return votes.map(({ line, index, glyph, breadth }) => {
    const reaches = (end?: Ballot) => end?.votes.some((vote) => vote.line === line);
    const following = line.glyphs.length - 1 - index;
    const toCut = Math.min(
      reaches(ballots[0]) ? Infinity : index,
      reaches(ballots.at(-1)) ? Infinity : following,
    );
    const weight = glyph.confidence ** CONFIDENCE_POWER * breadth * edgeTrust(toCut);
    return { line, glyph, weight, following, isAtEdge: toCut < EDGE_GLYPHS };
  });
}

/** Decides each character by how sure each view is of it and how squarely the view faces it. */
export function elect(ballots: Ballot[], box: Box): Strand {
  // A view that runs past a ballot without voting says that nothing is printed there.
  const passing = new Map<TextLine, number>();
  let text = '';
  const slots = ballots.map((ballot): Slot => {
    const votes = weighVotes(ballot, ballots);
    const backersOf = (char: string) => votes.filter(({ glyph }) => glyph.char === char);
    const weightOf = (some: typeof votes) => sum(some.map(({ weight }) => weight));
    const char = bestBy(votes, ({ glyph }) => weightOf(backersOf(glyph.char)))?.glyph.char ?? '';
    const confidence = Math.max(...backersOf(char).map(({ glyph }) => glyph.confidence));

    for (const { line } of votes) passing.delete(line);
    const absence =
      sum([...passing.values()]) * (votes.every((vote) => vote.isAtEdge) ? 1 : ABSENCE_WEIGHT);
    for (const { line, weight, following } of votes) if (following > 0) passing.set(line, weight);

    const isOutvoted = absence > weightOf(votes) || (char === ' ' && text.endsWith(' '));
    if (!isOutvoted) text += char;
    return {
      votes: ballot.votes,
      offset: ballot.offset,
      char,
      shape: shapeOf(char),
      confidence,
      isOutvoted,
    };
  });
  return { text, slots, box };
}

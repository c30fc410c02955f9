import { bestBy, sum } from '../../transcript/statistics';
import { directionOf, slendernessOf, turnedOver, type Ribbon } from '../geometry/ribbon';
import { surenessOf, weightOf, type Read, type Reading } from './glyphs';
import { firstTake } from './retakes';

const VOTERS = 5;
const HEAD_START = 5;
/** In ribbon heights: long enough to make nonsense upside down, short enough to be cheap. */
const IDEAL_VOTER_LENGTH = 7;
/** Upside-down print is never read this surely, apart from a few digits. */
const SURE_VOTE = 0.88;
/** Photos are mostly upright, so a carton that lies behind the label does not turn them. */
const UPRIGHT_ADVANTAGE = 2;
/** A line that reads worse is tried against its label's direction, where it must read far better. */
const SURE = 0.6;
const UPSIDE_DOWN_HANDICAP = 3;
const MIN_HEIGHT_TO_TURN = 20;
const MAX_LENGTH_TO_TURN = 10;

/** Long or tiny lines that read badly are seldom upside down, and not worth a second reading. */
const isFinePrint = (ribbon: Ribbon) =>
  slendernessOf(ribbon) > MAX_LENGTH_TO_TURN || ribbon.height < MIN_HEIGHT_TO_TURN;

const agreement = (ribbon: Ribbon, direction: number) => Math.cos(directionOf(ribbon) - direction);

const isLevel = (ribbon: Ribbon) => Math.abs(agreement(ribbon, 0)) > Math.SQRT1_2;

function meritAsVoter(ribbon: Ribbon): number {
  const fit = slendernessOf(ribbon) / IDEAL_VOTER_LENGTH;
  return Math.sqrt(ribbon.height) * Math.min(fit * fit, 1 / Math.sqrt(fit));
}

/** The weighted median of the readings' directions. */
function commonDirection(votes: Reading[]): number {
  const say = ({ ribbon, glyphs }: Reading) =>
    weightOf(glyphs) * (agreement(ribbon, 0) > Math.SQRT1_2 ? UPRIGHT_ADVANTAGE : 1);
  const dissent = (direction: number) =>
    sum(votes.map((vote) => say(vote) * Math.acos(agreement(vote.ribbon, direction))));
  const directions = votes.map(({ ribbon }) => directionOf(ribbon));
  return bestBy(directions, (direction) => -dissent(direction)) ?? 0;
}

/** Reads ribbons the right way up, none twice the same way. */
export function createOrienter(read: Read) {
  type Readings = Map<Ribbon, Promise<Reading>>;
  const begun: Record<'forward' | 'back', Readings> = { forward: new Map(), back: new Map() };

  function readToward(found: Ribbon, direction: number): Promise<Reading> {
    const way = agreement(found, direction) >= 0 ? 'forward' : 'back';
    const ribbon = way === 'forward' ? found : turnedOver(found);
    const reading =
      begun[way].get(found) ??
      read(ribbon, firstTake(ribbon)).then((glyphs) => ({ ribbon, glyphs }));
    begun[way].set(found, reading);
    return reading;
  }

  async function readEitherWay(ribbon: Ribbon, direction: number, enough: number, handicap = 1) {
    const likely = await readToward(ribbon, direction);
    if (surenessOf(likely.glyphs) >= enough) return likely;
    const other = await readToward(ribbon, directionOf(likely.ribbon) + Math.PI);
    return weightOf(other.glyphs) > handicap * weightOf(likely.glyphs) ? other : likely;
  }

  return {
    /** The direction in which the label reads, by a vote of its clearest lines. */
    async findDirection(ribbons: Ribbon[]): Promise<number> {
      const voters = ribbons.toSorted((a, b) => meritAsVoter(b) - meritAsVoter(a)).slice(0, VOTERS);
      const votes = voters.map((voter) => readEitherWay(voter, 0, SURE_VOTE));
      // Most photos are upright, so cores that the vote leaves idle start on the longest lines.
      const longest = ribbons.filter(isLevel).sort((a, b) => slendernessOf(b) - slendernessOf(a));
      for (const ribbon of longest.slice(0, HEAD_START)) readToward(ribbon, 0).catch(() => {});
      return commonDirection(await Promise.all(votes));
    },

    readUpright(ribbon: Ribbon, direction: number): Promise<Reading> {
      // Print that runs up a label's edge is as common as print that runs down it.
      const runsAcross = Math.abs(agreement(ribbon, direction)) < Math.SQRT1_2;
      if (runsAcross)
        return readEitherWay(ribbon, direction, isFinePrint(ribbon) ? SURE_VOTE : Infinity);
      if (isFinePrint(ribbon)) return readToward(ribbon, direction);
      return readEitherWay(ribbon, direction, SURE, UPSIDE_DOWN_HANDICAP);
    },
  };
}

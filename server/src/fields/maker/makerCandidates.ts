import { CONVINCING, weigh, type Candidate } from '../candidate';
import { sharePrint, wholeOf, type Excerpt } from '../label/excerpt';
import type { Label } from '../label/label';
import { ramp } from '../ramp';
import { bonesOf } from '../wording/skeleton';
import { findCompanyWords } from './companies';
import type { Mention } from './mentions';
import { unlistedMakers } from './unlistedMakers';

const LISTED_WEIGHTS = {
  listed: 2,
  /** A long name cannot be a chance likeness, as "BD" or "Roth" can. */
  distinctive: 3,
  standsAlone: 2,
  asCompany: 2.5,
  amongWords: -1.5,
  repeated: 2,
  largePrint: 1,
  /** "by Thermo Fisher Scientific" names the owner of the brand above it. */
  asOwner: -2,
  remote: -3,
};
const SIGN_SCORE = 3;

function listedCandidate(mention: Mention, mentions: Mention[]): Candidate {
  const { line, start, end, length, slips } = mention;
  const { maker, isSign } = mention.meaning;
  const found = { value: maker.name, excerpts: [mention] };
  if (isSign)
    return {
      ...found,
      score: SIGN_SCORE - (8 * slips) / length - line.remoteness,
      doubt: 'readerUnsure',
    };

  const others = mentions.filter((other) => other !== mention && other.meaning.maker === maker);
  const after = line.text.slice(end);
  const asCompany =
    findCompanyWords(after).some((word) => word.start <= 2) || /^\.(?:com|co|de|in)\b/.test(after);
  const share = length / bonesOf(line.text).length;
  const score = weigh(LISTED_WEIGHTS, {
    listed: true,
    distinctive: ramp(length - 3 * slips, 3, 8),
    standsAlone: ramp(share, 0.5, 0.8) * ramp(length - 3 * slips, 1, 4),
    asCompany,
    amongWords: !asCompany && ramp(share, 0.5, 0.2),
    repeated: ramp(others.length, 0, 2),
    largePrint: ramp(line.size, 0.9, 1.5),
    asOwner: mentions.length > 1 && /\b(?:by|of|an?) ?$/i.test(line.text.slice(0, start)),
    remote: line.remoteness,
  });
  return { ...found, score };
}

/** Makers of the table, and any other company that the label names. */
export function makerCandidates(label: Label, mentions: Mention[]): Candidate[] {
  const listed = mentions.map((mention) => listedCandidate(mention, mentions));
  const isListed = (name: Excerpt) =>
    mentions.some(
      (mention) =>
        sharePrint(mention, name) &&
        ((mention.start <= name.start && !mention.slips) || mention.length > 6),
    );
  return [...listed, ...unlistedMakers(label).filter(({ excerpts }) => !excerpts.some(isListed))];
}

/** Lines that are only a maker's name or a part of it, as a logo is. */
export function logoLines({ lines }: Label, makers: Candidate[]): Excerpt[] {
  const names = makers
    .filter(({ score }) => score >= CONVINCING)
    .map(({ value }) => bonesOf(value));
  return lines
    .filter(({ text }) => names.some((name) => name.includes(bonesOf(text))))
    .map(wholeOf);
}

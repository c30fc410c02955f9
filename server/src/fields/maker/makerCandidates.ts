import { weigh, type Candidate } from '../candidate';
import { onLine, sharePrint, textOf, type Excerpt, type LabelLine } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { clarityOf } from '../label/legibility';
import { nameWordsOf } from '../name/nameWords';
import { ramp } from '../ramp';
import { bonesOf } from '../wording/skeleton';
import { lengthOf, spansOf } from '../wording/spans';
import { companiesIn, domainsIn, findCompanyWords, type Company } from './companies';
import type { Mention } from './mentions';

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

const UNLISTED_WEIGHTS = {
  caption: 3,
  legalForm: 3,
  tradeWord: 2.2,
  isDomain: 2.1,
  /** The same name stands elsewhere on the label, in a domain or a company's full name. */
  echoed: 2,
  logoLike: 2.5,
  productWords: -3,
  garbled: -2,
  remote: -5,
};
/** Keeps a stranger, such as a distributor, behind a listed maker that is plainly named. */
const UNLISTED_CEILING = 5;
/** One or two words alone on their line, perhaps with a trade mark sign, however that was read. */
const LOGO = /^\p{L}[\p{L}&-]{2,}(?: [\p{L}&-]+)?(?=\W?$)/gu;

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
    asOwner: /\b(?:by|of|an?) ?$/i.test(line.text.slice(0, start)),
    remote: line.remoteness,
  });
  return { ...found, score };
}

function unlistedCandidates(label: Label): Candidate[] {
  const companies = label.lines.flatMap((line) => companiesIn(line, label));
  const domains = label.lines.flatMap(domainsIn);
  const captioned = label.slots
    .filter(({ caption }) => caption.kind === 'maker')
    .map((slot) => ({ ...slot, end: slot.start + textOf(slot).search(/ *(?:[,\d]|$)/) }));
  const marked = [...label.captions, ...label.wording];
  const body = label.lines.filter(({ remoteness }) => remoteness < 0.3);
  const logos = body
    .filter((line) => onLine(line, marked).length === 0)
    .flatMap((line) => spansOf(LOGO, line.text).map((span) => ({ line, ...span })));

  const atHeadOrFoot = (line: LabelLine) =>
    Math.max(
      ramp(body.indexOf(line), 4, 1),
      ramp(body.length - body.indexOf(line), 5, 2) * ramp(line.size, 0.8, 1),
    );

  const bare = [...captioned, ...logos].filter(
    (name) => lengthOf(name) > 2 && !companies.some((company) => sharePrint(company, name)),
  );
  return [...companies, ...domains, ...bare].map((name: Excerpt & Partial<Company>) => {
    const [value, { line }] = [textOf(name), name];
    const words = nameWordsOf(value);
    const firstWord = bonesOf(words[0]?.text ?? value);
    const echoed = [...companies, ...domains].some(
      (other) =>
        other.line !== line && firstWord.length > 2 && bonesOf(textOf(other)).startsWith(firstWord),
    );
    const isDomain = domains.includes(name);
    const score = weigh(UNLISTED_WEIGHTS, {
      caption: captionsOn(label, name, ['maker']).caption,
      legalForm: name.hasLegalForm ?? false,
      tradeWord: name.hasTradeWord ?? false,
      isDomain,
      echoed: echoed && !isDomain,
      logoLike:
        line.text.length - lengthOf(name) <= 1 && atHeadOrFoot(line) * ramp(line.size, 0.6, 1),
      productWords:
        words.filter(({ known }) => known && !known.isGuess).length / (words.length || 1),
      garbled: ramp(clarityOf(name), 0.92, 0.6),
      remote: line.remoteness,
    });
    return { value, excerpts: [name], score: Math.min(score, UNLISTED_CEILING + score / 100) };
  });
}

/** Makers of the table, and companies known only by how the label prints them. */
export function makerCandidates(label: Label, mentions: Mention[]): Candidate[] {
  const listed = mentions.map((mention) => listedCandidate(mention, mentions));
  const isListed = (name: Excerpt) =>
    mentions.some(
      (mention) =>
        sharePrint(mention, name) &&
        ((mention.start <= name.start && !mention.slips) || mention.length > 6),
    );
  return [
    ...listed,
    ...unlistedCandidates(label).filter(({ excerpts }) => !excerpts.some(isListed)),
  ];
}

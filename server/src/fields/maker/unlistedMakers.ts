import { CONVINCING, PLAUSIBLE, weigh, type Candidate } from '../candidate';
import { sharePrint, textOf, type Excerpt } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { clarityOf, isFaint } from '../label/legibility';
import { nameWordsOf } from '../name/nameWords';
import { ramp } from '../ramp';
import { bonesOf } from '../wording/skeleton';
import { companiesIn, domainsIn } from './companies';
import { findLogos } from './logos';

const WEIGHTS = {
  caption: 4.5,
  legalForm: 3,
  tradeWord: 2.2,
  isDomain: 2.1,
  /** The same word stands elsewhere on the label, as in a domain or the company's full name. */
  echoed: 1.7,
  logoPosition: 1.7,
  logoSize: 2.5,
  productWords: -4,
  fewLetters: -2,
  garbled: -2,
  remote: -5,
};
/** A listed maker plainly named comes first, then a full name, a logo, and last a garbled word. */
const CEILINGS = { company: CONVINCING + 0.3, logo: CONVINCING - 0.3, faint: PLAUSIBLE + 0.8 };
const NEEDED_CONFIDENCE = 0.85;

/** Companies known only by how the label prints them. */
export function unlistedMakers(label: Label): Candidate[] {
  const companies = label.lines.flatMap((line) => companiesIn(line, label));
  const domains = label.lines.flatMap(domainsIn);
  const logos = findLogos(label);
  const captioned = label.slots
    .filter(({ caption }) => caption.kind === 'maker')
    .map((slot) => ({ ...slot, end: slot.start + textOf(slot).search(/ *(?:[,\d]|$)/) }));
  const isNoCompany = ([name]: [Excerpt, ...Excerpt[]]) =>
    !companies.some((company) => sharePrint(company, name));
  const alone = (name: Excerpt): [Excerpt] => [name];
  const names = [
    ...[...companies, ...domains].map(alone),
    ...[...captioned.map(alone), ...logos.map(({ excerpts }) => excerpts)].filter(isNoCompany),
  ];
  const allBones = bonesOf(label.rawText);

  return names.map((excerpts) => {
    const [name] = excerpts;
    const value = excerpts.map(textOf).join(' ');
    const words = nameWordsOf(value);
    const firstWord = bonesOf(words[0]?.text ?? '');
    const company = companies.find((found) => found === name);
    const logo = logos.find((found) => sharePrint(found.excerpts[0], name));
    const isDomain = domains.includes(name);
    const score = weigh(WEIGHTS, {
      caption: captionsOn(label, name, ['maker']).caption,
      legalForm: company?.hasLegalForm ?? false,
      tradeWord: company?.hasTradeWord ?? excerpts.length > 1,
      isDomain,
      echoed: !isDomain && firstWord.length > 2 && allBones.split(firstWord).length > 2,
      logoPosition: logo?.atHeadOrFoot ?? 0,
      logoSize: logo ? ramp(name.line.size, 0.7, 1.8) : 0,
      productWords: words.filter(({ known }) => known).length / (words.length || 1),
      fewLetters: ramp(value.length, 3.5, 2),
      garbled: ramp(clarityOf(name), 0.92, 0.6),
      remote: name.line.remoteness,
    });
    const doubt = isFaint(name, NEEDED_CONFIDENCE) ? 'faint' : undefined;
    return {
      value,
      excerpts,
      doubt,
      score: Math.min(score, CEILINGS[doubt ?? (company ? 'company' : 'logo')] + score / 100),
    };
  });
}

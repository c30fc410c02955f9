import {
  EAST_ASIAN_FORMS,
  LEGAL_FORMS,
  PUBLIC_DOMAINS,
  TRADE_WORDS,
} from '../../knowledge/companies';
import { onLine, textOf, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { byHeading, phraseFinder } from '../wording/phraseFinder';
import { blanked, spansOf } from '../wording/spans';

interface Company extends Excerpt {
  hasLegalForm: boolean;
  hasTradeWord: boolean;
}

export const findCompanyWords = phraseFinder(byHeading({ legal: LEGAL_FORMS, trade: TRADE_WORDS }));

const EAST_ASIAN_COMPANY = new RegExp(`\\p{sc=Han}{2,}(?:${EAST_ASIAN_FORMS.join('|')})`, 'gu');
const DOMAIN =
  /(?<=ww\. ?|\w ?@ ?)[a-z][a-z\d-]{2,}(?=\.[a-z]{2})|[a-z][a-z\d-]{2,}(?=\.(?:com|net|co\.[a-z]{2})\b)/gi;
/** Up to four capitalised words at the end of a text. */
const PROPER_NAME =
  /(?<![\p{L}\d])(?:\p{Lu}[\p{L}.'’-]* (?:& |and |de )?){0,3}\p{Lu}[\p{L}.'’-]*(?:,| &)? ?$/u;

/** Company names, known by the legal form or the line of business that ends them. */
export function companiesIn(line: LabelLine, label: Label): Company[] {
  const rest = blanked(line.text, onLine(line, [...label.captions, ...label.wording]));
  const words = findCompanyWords(rest);
  const companies = words.flatMap((word, index): Company[] => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    const isLegal = word.meaning === 'legal';
    const goesOn = next && next.start - word.end <= 2;
    // Two letters are a legal form only in capitals or with a dot: never the "as" of "as Pb".
    const isChance =
      word.length === 2 && !/^(?:[A-Z]\.?[A-Z](?! ?\d)|Co\.)/.test(rest.slice(word.start));
    if (isLegal ? previous?.meaning === 'legal' || isChance : goesOn) return [];
    const [name = ''] = PROPER_NAME.exec(rest.slice(0, word.start)) ?? [];
    if (!/\p{L}{2}/u.test(name)) return [];
    const start = word.start - name.length;
    const end = isLegal ? start + name.replace(/[, &]+$/, '').length : word.end;
    const hasTradeWord = words.some(
      (other) => other.meaning === 'trade' && other.start >= start && other.end <= end,
    );
    return [{ line, start, end, hasLegalForm: isLegal && word.length > 2, hasTradeWord }];
  });
  const eastAsian = spansOf(EAST_ASIAN_COMPANY, line.text).map((span) => ({
    line,
    ...span,
    hasLegalForm: true,
    hasTradeWord: false,
  }));
  return [...companies, ...eastAsian];
}

/** The names in the line's web and mail addresses: the "acme" of "www.acme.com". */
export function domainsIn(line: LabelLine): Excerpt[] {
  return spansOf(DOMAIN, line.text)
    .map((span) => ({ line, ...span }))
    .filter((domain) => !PUBLIC_DOMAINS.includes(textOf(domain).toLowerCase()));
}

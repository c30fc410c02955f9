import { spansOf } from '@/core/matches';

import {
  EAST_ASIAN_FORMS,
  LEADING_WORDS,
  LEGAL_FORMS,
  PUBLIC_DOMAINS,
  TRADE_WORDS,
} from '../../knowledge/companies';
import { onLine, textOf, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { byHeading, phraseFinder } from '../wording/phraseFinder';
import { blanked, covers } from '../wording/spans';

interface Company extends Excerpt {
  hasLegalForm: boolean;
  hasTradeWord: boolean;
}

export const findCompanyWords = phraseFinder(byHeading({ legal: LEGAL_FORMS, trade: TRADE_WORDS }));
const findLeadingWords = phraseFinder(byHeading({ leading: LEADING_WORDS }));

const EAST_ASIAN_FORM = `(?:${EAST_ASIAN_FORMS.join('|')})`;
const EAST_ASIAN_COMPANY = new RegExp(
  `\\p{sc=Han}{2,}${EAST_ASIAN_FORM}|^${EAST_ASIAN_FORM} ?\\p{L}{2,}`,
  'gu',
);
const DOMAIN =
  /(?<=ww\. ?|\w ?@ ?)[a-z][a-z\d-]{2,}(?=\.[a-z]{2})|[a-z][a-z\d-]{2,}(?=\.(?:com|net|co\.[a-z]{2})\b)/gi;
/** Up to four capitalised words. */
const PROPER_NAME = String.raw`(?:\p{Lu}[\p{L}.'’-]* (?:& |and |de )?){0,3}\p{Lu}[\p{L}.'’-]+`;
const NAME_BEFORE = new RegExp(String.raw`(?<![\p{L}\d])${PROPER_NAME}(?=(?:,| &)? ?$)`, 'gu');
const NAME_AFTER = new RegExp(`^ ${PROPER_NAME}`, 'u');

/** "Acme Labs" and "Acme GmbH". The legal form is left out of the name. */
function endedByCompanyWord(line: LabelLine, text: string): Company[] {
  const words = findCompanyWords(text);
  return words.flatMap((word, index) => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    const isLegal = word.meaning === 'legal';
    const goesOn = next && next.start - word.end <= 2;
    // Two letters are a legal form only in capitals or with a dot: never the "as" of "as Pb".
    const isChance =
      word.length === 2 && !/^(?:[A-Z]\.?[A-Z](?! ?\d)|Co\.)/.test(text.slice(word.start));
    const [name] = spansOf(NAME_BEFORE, text.slice(0, word.start));
    if (!name || (isLegal ? previous?.meaning === 'legal' || isChance : goesOn)) return [];

    const span = { start: name.start, end: isLegal ? name.end : word.end };
    const hasTradeWord = words.some((other) => other.meaning === 'trade' && covers(span, other));
    return {
      line,
      ...span,
      hasTradeWord,
      hasLegalForm: isLegal && (word.length > 2 || hasTradeWord),
    };
  });
}

/** "Laboratoires Acme". */
function ledByCompanyWord(line: LabelLine, text: string): Company[] {
  return findLeadingWords(text).flatMap(({ start, end }) => {
    const [form] = findCompanyWords(text).filter(
      (word) => word.meaning === 'legal' && word.start > end,
    );
    const [name] = NAME_AFTER.exec(text.slice(end, form?.start)) ?? [];
    return name
      ? { line, start, end: end + name.length, hasTradeWord: true, hasLegalForm: Boolean(form) }
      : [];
  });
}

/** Company names, known by their legal form or their line of business. */
export function companiesIn(line: LabelLine, label: Label): Company[] {
  const text = blanked(line.text, onLine(line, [...label.captions, ...label.wording]));
  const eastAsian = spansOf(EAST_ASIAN_COMPANY, line.text).map((span) => ({
    line,
    ...span,
    hasLegalForm: true,
    hasTradeWord: false,
  }));
  return [...endedByCompanyWord(line, text), ...ledByCompanyWord(line, text), ...eastAsian];
}

/** The names in the line's web and mail addresses: the "acme" of "www.acme.com". */
export function domainsIn(line: LabelLine): Excerpt[] {
  return spansOf(DOMAIN, line.text)
    .map((span) => ({ line, ...span }))
    .filter((domain) => !PUBLIC_DOMAINS.includes(textOf(domain).toLowerCase()));
}

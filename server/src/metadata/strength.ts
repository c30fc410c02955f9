import { matchesOf } from '@/core/matches';

const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const START = String.raw`(?<![\w.,±-]|\d[ :]{1,2})`;
const PERCENT = new RegExp(
  String.raw`(?:(?:[≥≧>]=?|min\.?) ?|${START}|(?<=[a-z],))(\d{1,3}(?:[.,]\d+)?)(?: ?%? ?- ?${NUMBER})?\+? ?%`,
  'gi',
);
const PER_VOLUME = new RegExp(
  String.raw`${START}${NUMBER}(?: ?± ?${NUMBER})? ?(?:[mµun]?(?:g|mol)|k?I?U|units) ?/ ?(?:[mµud]?l|mg)\b`,
  'i',
);
/** Case matters here: 5 mM is a concentration and 5 mm is not. */
const MOLAR_OR_FOLD = new RegExp(
  String.raw`(?<=^|[ (])(?:\d{1,3}(?:[.,]\d+)? ?[mµ]M|1?\d(?:[.,]\d+)? ?[MN]|\d{1,3}0?X)(?=$|[,)]| [^\d=])`,
);

const CAPTION = /assay|purity|gehalt|reinheit|puret[eé]|pureza|含量|纯度|純度/i;
const AT_LEAST = /^(?:[≥≧>]|min)/i;
const SOLUTION = /solution|soln|l[oö]sung|in (?:water|H2O)|aqueous|[wv]\/[wv]/i;
/** Lines about impurities, ingredients, physical constants and addresses. */
const ASIDE =
  /\bmax|\bfree\b|contain|\bwith\b|^\[|\d-\d\d-\d|\d - \d+ - \d|\bpH of|street|road|densit|dichte|^d\b|solub/i;
const LOWEST_PURITY = 90;
const LOWEST_STRENGTH = 5;

function percentsIn(line: string) {
  return matchesOf(PERCENT, line)
    .filter(({ index }) => !/[<≤] ?$/.test(line.slice(0, index)))
    .map(([printed, amount = '']) => ({ printed, amount: Number(amount.replace(',', '.')), line }))
    .filter(({ amount }) => amount <= 100);
}

/** The first purity and the first concentration that a label's rows state, as printed. */
export function strengthIn(rows: string[]): { purity?: string; concentration?: string } {
  const lines = rows
    .flatMap((row) => (CAPTION.test(row) ? [row.replaceAll('  ', ' ')] : row.split('  ')))
    .filter((line) => CAPTION.test(line) || !ASIDE.test(line));
  const percents = lines.flatMap(percentsIn);
  const purity = percents.find(
    ({ printed, amount, line }) =>
      amount >= LOWEST_STRENGTH &&
      (CAPTION.test(line) ||
        AT_LEAST.test(printed) ||
        (amount >= LOWEST_PURITY && !SOLUTION.test(line))),
  );
  const named = (line: string) => /[a-z]{3}/i.test(line);
  const share = percents.find(
    ({ printed, amount, line }) =>
      named(line) && (SOLUTION.test(line) || line.startsWith(printed) || amount >= LOWEST_STRENGTH),
  );
  const concentration = [
    // A figure near 1 g/mL is a density.
    ...lines.map((line) => PER_VOLUME.exec(line)?.[0].replace(/^[\d.,]+ ?g ?\/ ?ml$/i, '')),
    purity ? undefined : share?.printed,
    ...lines.filter(named).map((line) => MOLAR_OR_FOLD.exec(line)?.[0]),
  ].find(Boolean);
  return { purity: purity?.printed, concentration };
}

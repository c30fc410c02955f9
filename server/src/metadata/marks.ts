import type { MetadataEntry } from '@/core/contract';
import { matchesOf } from '@/core/matches';

/** How a mark is printed, and its usual name, in which `$1` stands for what was captured. */
type Mark = [printed: RegExp, name: string];

const QC = String.raw`\b(?:[QO0]\.? ?C\.?|Q\.?[AOG]\.?|quality(?: control| assurance)?)`;
const stamp = (word: string) =>
  new RegExp(
    String.raw`${QC}(?: status)?[-: \n]*(?:${word})\b|\b(?:${word})(?: by)? ${QC}(?![a-z])`,
    'gi',
  );

const MARKS: (Omit<MetadataEntry, 'value'> & { marks: Mark[] })[] = [
  {
    kind: 'qc_stamp',
    label: 'QC',
    marks: [
      [stamp('pass(?:ed)?|ok'), 'Passed'],
      [/(?<!不)合格/g, 'Passed'],
      [stamp('approved|accepted'), 'Approved'],
      [stamp('released'), 'Released'],
      [stamp('tested|checked|inspected'), 'Tested'],
      [stamp('rejected|fail(?:ed)?'), 'Rejected'],
      [/不合格|^REJECTED$/gm, 'Rejected'],
      [stamp('(?:on )?hold|pending|quarantined?'), 'On hold'],
      [/^QUARANTINED?$/gm, 'On hold'],
    ],
  },
  {
    kind: 'certification',
    label: 'Specification',
    marks: [
      [/(?<![A-Z])A\.?C\.?S(?!(?!ISO)[A-Z\d])|\bA[cC]s\b/g, 'ACS'],
      [/\bU\.?S\.?P\b(?!\.? ?[\d,]{5})/g, 'USP'],
      [/\b(?:Ph\.?\s?Eur|Eur\.? ?Ph|PH\.?\s?EUR)\b/g, 'Ph. Eur.'],
      [/\bFCC\b/g, 'FCC'],
      // Two letters are a pharmacopoeia only in a list of them: BP also starts codes and addresses.
      [/(?<=\b(?:USP|Eur\.?|ACS|FCC|NF|[BEIJ]P|[Mm]eets)[-,/ ]{1,3})(NF|[BIJ]P|ChP)\b/g, '$1'],
      [/\b(NF|[BIJ]P|ChP)(?=[-,/ ]+(?:USP|Ph|ACS|FCC|NF|[BEIJ]P|[Gg]rade)\b)/g, '$1'],
      [
        /(?<=\b(?:USP|ACS|NF|[BIJ]P)[,/ ]{1,3})EP\b|\bEP(?=[,/ ]+(?:USP|NF|[BIJ]P|[Gg]rade)\b)/g,
        'Ph. Eur.',
      ],
      [
        /(?<=(?:[Rr]eag|ACS)[., ]{0,3})IS[O0]\b(?! ?\d)|\bIS[O0](?=[., ]+(?:[Rr]eag|ACS))/g,
        'Reag. ISO',
      ],
      [/\bJIS\b/g, 'JIS'],
    ],
  },
  {
    kind: 'certification',
    label: 'Certification',
    marks: [
      [
        /[I1l][S5][O0](?:\/IEC)?[- ]?(9001|13485|14001|15189|17025|17034|22000|45001)(?!\d)/g,
        'ISO $1',
      ],
      // cGMP is also a nucleotide.
      [/(?<!5'-|yclic |-di-)\bGMP\b|under cGMP|\bcGMP[- ](?:grade|certified|compliant)/g, 'GMP'],
      [/(?<=^| {2})C[E€](?: ?\d{4})?(?=$| {2})|\bCE[- ](?:IVD|mark)|\bIVD CE\b/gm, 'CE'],
      [/\bIVD\b|\bin[- ]?vitro[- ]diagnosti/gi, 'IVD'],
      [/\bNIST[- ]traceable|traceable to (?:SRM from )?NIST/gi, 'NIST traceable'],
      [/\bkosher\b/gi, 'Kosher'],
      [/\bhalal\b/gi, 'Halal'],
    ],
  },
];

const DENIAL = /\b(?:not|non)[- ](?:(?:for|an?|yet|intended|made|under|use|in|human|or) )*$/i;
const DENIAL_REACH = 40;

/** The QC stamps and certifications that a label claims. */
export function marksIn(text: string): MetadataEntry[] {
  return MARKS.flatMap(({ kind, label, marks }) =>
    marks.flatMap(([printed, name]) =>
      matchesOf(printed, text)
        .filter(({ index }) => !DENIAL.test(text.slice(Math.max(0, index - DENIAL_REACH), index)))
        .map(([, captured = '']) => ({ kind, label, value: name.replace('$1', captured) })),
    ),
  );
}

import { plainPrint } from './plainPrint';

export interface Unit {
  symbol: string;
  /** Settles "1,250": counts are whole, bulk units seldom come in thousands, small ones do. */
  range: 'count' | 'small' | 'bulk';
  /** Printed sizes are given in another unit: 1 KU is 1000 units. */
  worth?: { times: number; symbol: string };
}

const GRAM = ['gram', 'grams', 'gramm', 'gramme', 'grammes', 'gramos', 'grammi', 'gramas'];
const LITRE = ['liter', 'liters', 'litre', 'litres', 'litro', 'litros', 'litri'];
const MOLE = ['mol', 'mole', 'moles'];
const prefixed = (prefix: string, words: string[]) => words.map((word) => prefix + word);

/** Each unit, then its spellings besides the symbol. Case and accents do not matter. */
const UNITS: [Unit, ...string[]][] = [
  [{ symbol: 'ng', range: 'small' }, ...prefixed('nano', GRAM)],
  [{ symbol: 'µg', range: 'small' }, 'ug', 'mcg', '微克', 'мкг', ...prefixed('micro', GRAM)],
  [{ symbol: 'mg', range: 'small' }, 'mgs', '毫克', 'мг', ...prefixed('milli', GRAM)],
  [{ symbol: 'g', range: 'small' }, 'gm', 'gms', 'gr', 'grs', 'grm', 'grms', '克', 'г', ...GRAM],
  [
    { symbol: 'kg', range: 'bulk' },
    'kgs',
    '千克',
    '公斤',
    'кг',
    ...prefixed('kilo', ['', 's', ...GRAM]),
  ],
  [{ symbol: 'oz', range: 'bulk' }, 'ounce', 'ounces'],
  [{ symbol: 'lb', range: 'bulk' }, 'lbs', 'pound', 'pounds'],

  [{ symbol: 'µL', range: 'small' }, 'ul', 'mcl', '微升', 'мкл', ...prefixed('micro', LITRE)],
  [{ symbol: 'mL', range: 'small' }, 'mls', 'cc', 'cm3', '毫升', 'мл', ...prefixed('milli', LITRE)],
  [{ symbol: 'L', range: 'bulk' }, 'lt', 'lts', 'lit', 'ltr', 'ltrs', '升', 'л', ...LITRE],
  [{ symbol: 'fl oz', range: 'bulk' }, 'floz'],
  [{ symbol: 'pint', range: 'bulk' }, 'pints'],
  [{ symbol: 'gal', range: 'bulk' }, 'gallon', 'gallons'],

  [{ symbol: 'pmol', range: 'small' }, 'pmole', 'pmoles', ...prefixed('pico', MOLE)],
  [{ symbol: 'nmol', range: 'small' }, 'nmole', 'nmoles', ...prefixed('nano', MOLE)],
  [{ symbol: 'µmol', range: 'small' }, ...['µ', 'u', 'micro'].flatMap((p) => prefixed(p, MOLE))],
  [{ symbol: 'mmol', range: 'small' }, 'mmole', 'mmoles', ...prefixed('milli', MOLE)],
  [{ symbol: 'mol', range: 'bulk' }, ...MOLE],

  [{ symbol: 'units', range: 'count' }, 'u', 'un', 'unit', 'einheiten', 'unités', 'unidades'],
  [{ symbol: 'KU', range: 'bulk', worth: { times: 1000, symbol: 'units' } }],
  [{ symbol: 'IU', range: 'count' }],
  [{ symbol: 'pcs', range: 'count' }, 'pc', 'piece', 'pieces', 'ea', 'each', 'pk', 'stk', 'stück'],
  [{ symbol: 'tests', range: 'count' }, 'test', '人份'],
  [{ symbol: 'assays', range: 'count' }],
  [{ symbol: 'rxn', range: 'count' }, 'rxns', 'reactions'],
  [{ symbol: 'preps', range: 'count' }, 'preparations'],
  [{ symbol: 'tablets', range: 'count' }, 'tablet', 'tab', 'tabs', 'tabletten', 'comprimés'],
  [{ symbol: 'capsules', range: 'count' }],
  [{ symbol: 'strips', range: 'count' }],
  [{ symbol: 'discs', range: 'count' }, 'disks'],
  [{ symbol: 'sachets', range: 'count' }],
  [{ symbol: 'vials', range: 'count' }, 'vl'],
  [{ symbol: 'ampoules', range: 'count' }, 'ampules'],
];

export const UNIT_BY_SPELLING: ReadonlyMap<string, Unit> = new Map(
  UNITS.flatMap(([unit, ...spellings]) =>
    [unit.symbol, ...spellings].map((spelling) => [plainPrint(spelling), unit] as const),
  ),
);

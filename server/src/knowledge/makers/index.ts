import { CHEMICAL_HOUSES } from './chemicalHouses';
import { LIFE_SCIENCE_HOUSES } from './lifeScienceHouses';
import type { Maker } from './maker';
import { REGIONAL_MAKERS } from './regional';
import { SPECIALIST_MAKERS } from './specialists';

export const MAKERS: Maker[] = [
  ...CHEMICAL_HOUSES,
  ...LIFE_SCIENCE_HOUSES,
  ...REGIONAL_MAKERS,
  ...SPECIALIST_MAKERS,
];

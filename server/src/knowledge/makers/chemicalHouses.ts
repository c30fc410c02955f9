import { phrases } from '../lists';
import type { Maker } from './maker';

const SIGMA_CODES = {
  catalog:
    /^(?:[A-Z]{1,3}-?\d{3,7}|\d{5,6}|[A-Z]?\d\d?,\d{3}-\d)(?:-[\d.X]+[A-Z]{1,4}(?:-[A-Z]{1,2})?)?$/,
  lot: /^(?:[A-Z]{4}\d{4}V?|[A-Z]{4}\d{3}[A-Z]V|\d{2,3}[A-Z]\d{4,5}V?|\d{5}[A-Z]{2}|\d{10}|\d{6,7})$/,
};
const MERCK_CODES = {
  catalog: /^[1-9]\.\d{5}\.\d{4}$/,
  lot: /^(?:[A-Z]{1,2}\d{6,8}(?: \d{3})?|[A-Z]{2}\d[A-Z]\d{6})$/,
};
const HONEYWELL_CODES = { catalog: SIGMA_CODES.catalog, lot: /^[A-Z]\d{3}[\dA-Z]$/ };
const FISHER_CODES = {
  catalog: /^(?:[A-Z]{1,3}\d{1,5}[A-Z]{0,2}-\d{1,3}[A-Z]{0,2}|[A-Z]\/\d{4}\/[A-Z]{0,2}\d\d)$/,
  lot: /^\d{6,7}[A-Z]?$/,
};
const VWR_CODES = {
  catalog:
    /^(?:\d\d ?\d{3}\.\d{3}|\d{5,6}[\dA-Z][A-Z]|BDH\d{4}-.+|[\dA-Z]\d{3}-\d+[A-Z]+|\d{5}-\d{3})$/,
  lot: /^(?:\d\d[A-Z]\d{6,7}|\d{4}C\d{3})$/,
};
const BAKER_CODES = { catalog: /^[\dA-Z]\d{3}-\d\d$/, lot: /^(?:[A-Z]\d\d[\dA-Z]\d\d|\d{10})$/ };
const PANREAC_CODES = {
  catalog: /^(?:\d{6}\.\d{4}|A\d{4},\d{4})$/,
  lot: /^(?:\d{10}|\d[A-Z]\d{6})$/,
};

/** Chemical suppliers whose product lines or code shapes are known. */
export const CHEMICAL_HOUSES: Maker[] = [
  {
    name: 'Sigma-Aldrich',
    aliases: phrases('Sigma, Aldrich, Sigma Life Science, Sigma Chemical, Aldrich Chemistry, SAFC'),
    signs: phrases('Spruce Street, ReagentPlus, BioXtra, BioUltra, Hybri-Max, Riedstr'),
    ...SIGMA_CODES,
  },
  {
    name: 'Fluka',
    aliases: phrases('Fluka Analytical, Fluka Chemika, Fluka Chemie'),
    ...SIGMA_CODES,
  },
  {
    name: 'Merck',
    aliases: phrases('Merck KGaA, E. Merck, Merck Life Science, Schuchardt'),
    signs: phrases(
      'EMSURE, EMPARTA, EMPLURA, EMPROVE, LiChrosolv, Suprapur, Uvasol, Titrisol, Titripur, Certipur, Spectroquant, MQuant, GranuCult, Darmstadt',
    ),
    ...MERCK_CODES,
  },
  { name: 'Supelco', ...MERCK_CODES },
  {
    name: 'Merck Millipore',
    aliases: phrases('Millipore, EMD Millipore, MilliporeSigma, EMD Chemicals'),
    ...MERCK_CODES,
  },
  {
    name: 'Honeywell',
    aliases: ['Burdick & Jackson'],
    signs: phrases('CHROMASOLV, HYDRANAL'),
    ...HONEYWELL_CODES,
  },
  { name: 'Riedel-de Haën', catalog: SIGMA_CODES.catalog },
  {
    name: 'Fisher Scientific',
    aliases: phrases('Fisher, Fisher Chemical, Fisher BioReagents, FisherBiotech, fishersci'),
    signs: phrases('Reagent Lane, Fair Lawn, Bishop Meadow'),
    ...FISHER_CODES,
  },
  { name: 'Acros Organics', aliases: ['Acros'], catalog: /^\d{5}-?\d{4}$/, lot: /^[AB]\d{7,9}$/ },
  {
    name: 'Alfa Aesar',
    aliases: ['alfa.com'],
    signs: phrases('Ward Hill, Heysham'),
    catalog: /^[ABHJL]?\d{5}(?:[.-]\w\w)?$/,
    lot: /^(?:\d{8}|[A-Z]\d\d[A-Z]\d{3})$/,
  },
  {
    name: 'VWR',
    aliases: phrases(
      'VWR Chemicals, VWR International, VWR Life Science, VWR Prolabo, BDH Prolabo',
    ),
    signs: phrases('NORMAPUR, RECTAPUR, HiPerSolv, TITRINORM, Geldenaaksebaan'),
    ...VWR_CODES,
  },
  { name: 'Prolabo', catalog: VWR_CODES.catalog },
  {
    name: 'BDH',
    aliases: phrases('BDH Chemicals, BDH Laboratory Supplies, British Drug Houses'),
    catalog: VWR_CODES.catalog,
  },
  { name: 'J.T.Baker', signs: ['Baker Analyzed'], ...BAKER_CODES },
  { name: 'Macron Fine Chemicals', aliases: ['Macron'], ...BAKER_CODES },
  { name: 'Mallinckrodt', catalog: /^[\dA-Z]\d{3}(?:-\d\d)?$/ },
  {
    name: 'TCI',
    aliases: phrases('Tokyo Chemical Industry, Tokyo Kasei, TCIchemicals, 東京化成工業, 梯希爱'),
    catalog: /^[A-Z]\d{4}$/,
    lot: /^[A-Z\d]{5}-?[A-Z]{2}$/,
  },
  {
    name: 'Carl Roth',
    aliases: ['Roth'],
    signs: phrases('ROTIPURAN, ROTISOLV, PUFFERAN, Schoemperlenstr'),
    catalog: /^[A-Z\d]{3}\d\.\d$/,
    lot: /^\d{8,9}$/,
  },
  { name: 'PanReac AppliChem', aliases: ['ITW Reagents'], ...PANREAC_CODES },
  { name: 'Panreac', signs: ['Castellar del Vallès'], ...PANREAC_CODES },
  { name: 'AppliChem', ...PANREAC_CODES },
  {
    name: 'Scharlau',
    aliases: ['Scharlab'],
    signs: ['Sentmenat'],
    catalog: /^(?:[A-Z]{2}\d{4}(?:\d{3}[\dA-Z])?|\d\d-\d{3}(?:-\d{3})?)$/,
  },
  { name: 'Carlo Erba', aliases: ['Carlo Erba Reagents'], catalog: /^\d{6}$/ },
  {
    name: 'Wako',
    aliases: phrases('Fujifilm Wako, Wako Pure Chemical, 和光純薬'),
    catalog: /^\d{3}-\d{5}$/,
    lot: /^[A-Z]{3}\d{4}$/,
  },
  {
    name: 'Nacalai Tesque',
    aliases: phrases('Nacalai, ナカライテスク'),
    catalog: /^\d{5}-\d\d$/,
    lot: /^[A-Z]\d[A-Z]\d{4}$/,
  },
  {
    name: 'Kanto Chemical',
    aliases: phrases('Kanto, Cica-Reagent, 関東化学'),
    catalog: /^\d{5}-\d[\dA-Z]$/,
  },
  { name: 'Loba Chemie', aliases: ['Loba'], catalog: /^\d{4}[\dA-Z]?(?: ?\d{5})?$/ },
  {
    name: 'Spectrum Chemical',
    aliases: ['Spectrum'],
    catalog: /^[A-Z]{1,2}\d{3,4}$/,
    lot: /^\d?[A-Z]{2}\d{4}$/,
  },
  { name: 'Strem Chemicals', aliases: ['Strem'], catalog: /^\d\d-\d{4}$/ },
  { name: 'Combi-Blocks', catalog: /^[A-Z]{2}-\d{4}$/ },
  {
    name: 'Aladdin',
    aliases: ['阿拉丁'],
    catalog: /^[A-Z]\d{6}(?:-[\d.]+[A-Z]+)?$/,
    lot: /^[A-Z]\d{7}$/,
  },
  {
    name: 'Macklin',
    aliases: ['麦克林'],
    catalog: /^[A-Z]\d{6}(?:-[\d.]+[A-Z]+)?$/,
    lot: /^C\d{8}$/,
  },
  {
    name: 'Cambridge Isotope Laboratories',
    aliases: ['isotope.com'],
    catalog: /^[A-Z]{1,2}LM-\d+.*$/,
  },
  {
    name: 'Hach',
    aliases: phrases('Hach Company, Hach Lange'),
    signs: phrases('PermaChem, AccuVac, TNTplus, Loveland, Willstätterstr'),
    catalog: /^(?:\d{3,5}-?\d\d(?:-[A-Z]{2})?|(?:LCK|TNT) ?\d{3})$/,
    lot: /^(?:[A-Z]\d{4}[A-Z]?|\d{5})$/,
  },
  { name: 'Lovibond', aliases: ['Tintometer'], catalog: /^\d{2,3} ?\d\d ?\d\d ?(?:BT)?$/ },
  {
    name: 'Hanna Instruments',
    aliases: phrases('Hanna, hannainst'),
    catalog: /^HI ?\d{3,6}[A-Z]?(?:[-/]\w{1,3})?$/,
    lot: /^[A-Z]{0,2}\d{4}$/,
  },
  {
    name: 'Macherey-Nagel',
    signs: phrases('NucleoSpin, NANOCOLOR, VISOCOLOR, QUANTOFIX'),
    catalog: /^\d{3} ?\d{2,3}(?:\.\d+)?$/,
  },
  { name: 'LaMotte', catalog: /^\d{4}[A-Z]{0,2}-[A-Z]$/ },
];

import { phrases } from '../lists';
import type { Maker } from './maker';

const THERMO_CODES = {
  catalog: /^(?:\d{5}-?\d{3}|[A-Z]{1,2}\d{4,5}(?:-?\d\d)?|\d{5,7}|\d\d-\d{4}(?:-\d\d)?)$/,
  lot: /^(?:\d{6,8}[A-Z]?|[A-Z]{2}\d{6,7}[A-Z]?)$/,
};

/** Life-science suppliers whose product lines or code shapes are known. */
export const LIFE_SCIENCE_HOUSES: Maker[] = [
  { name: 'Thermo Fisher Scientific', aliases: ['Thermo Fisher'], ...THERMO_CODES },
  {
    name: 'Thermo Scientific',
    aliases: ['Thermo'],
    signs: phrases('Pierce, GeneRuler, GeneJET, FastDigest, PageRuler, DreamTaq'),
    ...THERMO_CODES,
  },
  {
    name: 'Invitrogen',
    signs: phrases('Lipofectamine, SuperScript, TRIzol, NuPAGE, Qubit, PureLink, Dynabeads'),
    ...THERMO_CODES,
  },
  { name: 'Gibco', signs: phrases('GlutaMAX, Opti-MEM, TrypLE'), ...THERMO_CODES },
  { name: 'Life Technologies', ...THERMO_CODES },
  { name: 'Applied Biosystems', signs: phrases('TaqMan, BigDye'), ...THERMO_CODES },
  { name: 'Ambion', ...THERMO_CODES },
  { name: 'Fermentas', ...THERMO_CODES },
  { name: 'Oxoid', signs: ['Basingstoke'], catalog: /^[A-Z]{1,2}\d{2,4}[A-Z]?$/, lot: /^\d{6,7}$/ },
  {
    name: 'New England Biolabs',
    aliases: phrases('NEB, BioLabs Inc'),
    signs: phrases('NEBuffer, NEBNext, CutSmart, rCutSmart'),
    catalog: /^[BCEMNPRST]\d{4}[A-Z]{1,5}$/,
    lot: /^\d{7,8}$/,
  },
  {
    name: 'Promega',
    signs: phrases('GoTaq, CellTiter, Woods Hollow'),
    catalog: /^[A-Z]{1,2}\d{3}[\dA-Z]$/,
    lot: /^(?:\d{10}|\d{6,8})$/,
  },
  {
    name: 'QIAGEN',
    signs: phrases('RNeasy, DNeasy, QIAamp, QIAprep, QIAquick, Hilden'),
    catalog: /^\d{5,7}$/,
    lot: /^\d{8,10}$/,
  },
  {
    name: 'Roche',
    aliases: ['Roche Diagnostics'],
    signs: phrases('cobas, Elecsys, Sandhofer'),
    catalog: /^\d\d ?\d{3} ?\d{3} ?\d{3}$/,
    lot: /^\d{8}$/,
  },
  { name: 'Bio-Rad', aliases: ['Bio-Rad Laboratories'], catalog: /^\d{3}-?\d{4}$/ },
  { name: 'Abcam', catalog: /^AB\d{3,6}$/, lot: /^(?:GR)?\d{5,7}-\d\d?$/ },
  {
    name: 'Cell Signaling Technology',
    aliases: phrases('Cell Signaling, cellsignal'),
    catalog: /^\d{4,5}[SLTP]$/,
    lot: /^\d\d?$/,
  },
  {
    name: 'Santa Cruz Biotechnology',
    aliases: phrases('ChemCruz, scbt.com'),
    catalog: /^SC-\d{3,6}[A-Z]?$/,
    lot: /^[A-L]\d{4}$/,
  },
  { name: 'BioLegend', catalog: /^\d{6}$/, lot: /^B\d{6}$/ },
  {
    name: 'BD',
    aliases: phrases(
      'Becton Dickinson, BD Biosciences, BD Pharmingen, BD Difco, BD BBL, Difco, BBL',
    ),
    signs: ['Bacto'],
    catalog: /^\d{6}$/,
    lot: /^\d{7}$/,
  },
  {
    name: 'Corning',
    aliases: phrases('Mediatech, cellgro'),
    catalog: /^(?:\d\d-\d{3}-[A-Z]{2,3}|\d{4,6})$/,
  },
  { name: 'HyClone', catalog: /^S[HV]\d{5}\.\d\d[A-Z]*$/ },
  { name: 'Cytiva', catalog: /^\d\d-?\d{4}-?\d\d$/ },
  { name: 'GE Healthcare', catalog: /^\d\d-\d{4}-\d\d$/ },
  { name: 'Lonza', aliases: ['BioWhittaker'], catalog: /^(?:BE)?\d\d-\d{3}[A-Z]$/ },
  { name: 'Miltenyi Biotec', catalog: /^\d{3}-\d{3}-\d{3}$/, lot: /^\d{10}$/ },
  { name: 'Illumina', catalog: /^\d{8}$/, lot: /^\d{7,8}$/ },
  {
    name: 'Takara',
    aliases: phrases('Takara Bio, Clontech'),
    catalog: /^(?:RR?\d{3}[A-Z]|\d{4}[A-Z]?|\d{6})$/,
  },
  { name: 'Zymo Research', catalog: /^[DER]\d{4}(?:-\d+)*$/ },
  { name: 'MedChemExpress', aliases: ['MCE'], catalog: /^HY-[A-Z]?\d+[A-Z]?$/ },
  { name: 'Proteintech', catalog: /^\d{5}-\d-[A-Z]{2}$/ },
  { name: 'Jackson ImmunoResearch', catalog: /^\d{3}-\d{3}-\d{3}$/ },
  {
    name: 'HiMedia',
    aliases: phrases('HiMedia Laboratories, himedialabs'),
    signs: phrases('Hi-AR, Hi-LR, HiVeg, HiCrome'),
    catalog: /^[A-Z]{1,3}\d{3,4}[A-Z]?(?:-[\dX.]+[A-Z]{1,2})?$/,
    lot: /^\d{10}$/,
  },
];

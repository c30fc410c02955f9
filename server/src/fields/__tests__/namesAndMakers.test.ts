import assert from 'node:assert/strict';
import { test } from 'node:test';

import { read } from './printedLabel';

const FINE_PRINT =
  '\n~Causes serious eye irritation.\n~Keep container tightly closed.\n~Made in Spain';
const nameIn = (rows) => read(rows + FINE_PRINT).reagentName;
const makerIn = (rows) => read(`^Sodium acetate\nLot K48273\n${rows}${FINE_PRINT}`).manufacturer;

test('leaves grades, purities and signal words out of the name', () => {
  assert.equal(nameIn('!EMSURE®\n!DANGER\n^Barium nitrate for analysis'), 'Barium nitrate');
  assert.equal(nameIn('^Cyclohexanone, 99+%, extra pure'), 'Cyclohexanone');
  assert.equal(nameIn('^Nitric acid 65%'), 'Nitric acid 65%');
});

test('joins a name that wraps or hyphenates, but not its translations', () => {
  assert.equal(nameIn('^Lithium\n^bromide\n^Lithiumbromid'), 'Lithium bromide');
  assert.equal(nameIn('^Tetramethyl-\n^ammonium iodide'), 'Tetramethylammonium iodide');
  assert.equal(nameIn('^Acide formique\n^Formic acid\n^Ácido fórmico'), 'Formic acid');
});

test('joins a loosely set or smaller second line, but never across another line', () => {
  assert.equal(nameIn('!Lithium\n\n\n!Bromide'), 'Lithium Bromide');
  assert.equal(nameIn('!ZINC BROMIDE\n^ANHYDROUS'), 'ZINC BROMIDE ANHYDROUS');
  assert.equal(nameIn('^Zinc bromide\nLot K48273\n^Powder'), 'Zinc bromide');
});

test('prefers a coined headline to its description', () => {
  assert.equal(nameIn('!LYSOPAK XR\nDiluent for analyzers\n^Sysmex'), 'LYSOPAK XR');
});

test('places a wrapped name over all its lines', () => {
  const { evidence, lines } = read('^Lithium\n^tetraborate');
  const [topLeft, , bottomRight] = evidence.reagentName.place.corners;
  assert.deepEqual([topLeft, bottomRight], [lines[0].place.corners[0], lines[1].place.corners[2]]);
});

test('mends look-alike letters in the name and never in the raw text', () => {
  const { reagentName, rawText } = read('^Dimethyi carbonate');
  assert.deepEqual([reagentName, rawText], ['Dimethyl carbonate', 'Dimethyi carbonate']);
  assert.equal(nameIn('^Cobalt(ll) chlorlde'), 'Cobalt(II) chloride');
  assert.equal(nameIn('^MAG NESIUM OXIDE'), 'MAGNESIUM OXIDE');
  assert.equal(nameIn('^S0DIUM HYDROXDE'), 'SODIUM HYDROXIDE');
});

test('doubts an oxidation state whose strokes were read as letters', () => {
  const { doubt, alternatives } = read('^Cerium(ll) nitrate').evidence.reagentName;
  assert.deepEqual([doubt, alternatives], ['lookAlike', ['Cerium(III) nitrate']]);
});

test('never mends one substance into another', () => {
  for (const name of [
    'Inulin',
    'Sodium sulfite',
    'Butanal',
    'Hexene',
    'Lactosa',
    'Ethyl carboxylate',
    'Cystine',
    'Thymine',
    'Fluorene',
    'Aniline',
    'Oxalyl chloride',
  ]) {
    assert.equal(nameIn(`^${name}`), name);
  }
});

test('knows a listed maker by a misread name, an alias or its domain', () => {
  for (const print of ['SIGMA-ALORICH', 'Aldrich Chemistry', 'sigmaaldrich.com']) {
    assert.equal(makerIn(print), 'Sigma-Aldrich', print);
  }
});

test('prefers the brand to its owner', () => {
  assert.equal(makerIn('^invitrogen\nby Thermo Fisher Scientific'), 'Invitrogen');
});

test('finds an unlisted maker by its legal form, its trade, its caption or its domain', () => {
  assert.equal(makerIn('~Brandt & Weller GmbH, 20457 Hamburg'), 'Brandt & Weller');
  assert.equal(makerIn('~Laboratoires Verdier, 69007 Lyon'), 'Laboratoires Verdier');
  assert.equal(makerIn('Tasman Biosciences'), 'Tasman Biosciences');
  assert.equal(makerIn('Manufactured by: Okapi Salts, Nairobi'), 'Okapi Salts');
  assert.equal(makerIn('~www.veloria.com'), 'veloria');
});

test('takes a huge logo for neither the name nor all of the maker', () => {
  const { reagentName, manufacturer } = read('!Silver\n^Plasmid Kit\nSilver Fern Biotech Ltd.');
  assert.deepEqual([reagentName, manufacturer], ['Plasmid Kit', 'Silver Fern Biotech']);
});

test('doubts a maker that only a product line gives away', () => {
  const { manufacturer, uncertain } = read('^ROTIPURAN®\n^Toluene');
  assert.equal(manufacturer, 'Carl Roth');
  assert.ok(uncertain.includes('manufacturer'));
});

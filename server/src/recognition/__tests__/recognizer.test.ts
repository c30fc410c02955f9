import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

import { startRecognizer } from '../recognizer';

const workers = [];
process.on('worker', (worker) => workers.push(worker));
const recognizer = await startRecognizer();
after(() => recognizer.close());

const LOT = 'SHBE1264';
const sample = readFileSync('dev/samples/bromosuccinimide-flat.jpg');
const small = await sharp(sample)
  .resize(900, 900, { fit: 'inside' })
  .jpeg({ quality: 95 })
  .toBuffer();

const recognize = (photos, signal = new AbortController().signal) =>
  recognizer.recognize(photos, signal);
const read = async (photo) => (await recognize([await photo]))[0];

/** Where the lot's first character is, in fractions of the photo. */
function placeOfLot({ lines, width, height }) {
  const line = lines.find(({ text }) => text.includes(LOT));
  assert.ok(line, `no lot among ${lines.map(({ text }) => text).join(' | ')}`);
  const [x, y] = line.glyphs[line.text.indexOf(LOT)].at;
  return [x / width, y / height];
}

function assertNear([x, y], [wantedX, wantedY]) {
  assert.ok(Math.hypot(x - wantedX, y - wantedY) < 0.02, `${[x, y]} is not ${[wantedX, wantedY]}`);
}

const upright = await read(sample);
const [x, y] = placeOfLot(upright);

test('reads lines with their spaces and signs, one glyph for each character', () => {
  const texts = upright.lines.map(({ text }) => text);
  for (const line of ['Lot # SHBE1264', 'Store at 2-8°C', 'ACS reagent, ≥99.0%'])
    assert.ok(texts.includes(line), line);
  for (const { text, glyphs } of upright.lines)
    assert.deepEqual(
      glyphs.map(({ char }) => char),
      text.split(''),
    );
});

for (const [degrees, place] of [
  [90, [1 - y, x]],
  [180, [1 - x, 1 - y]],
  [270, [y, 1 - x]],
]) {
  test(`reads a photo turned by ${degrees}°, and places the print on the photo as sent`, async () => {
    assertNear(placeOfLot(await read(sharp(small).rotate(degrees).toBuffer())), place);
  });
}

for (const [kind, image] of Object.entries({
  'that only its EXIF data turns upright': sharp(small)
    .rotate(270)
    .withMetadata({ orientation: 6 }),
  'in greyscale': sharp(small).toColourspace('b-w'),
  'in CMYK': sharp(small).toColourspace('cmyk'),
  'of white print on black': sharp(small).negate(),
  'larger than the app sends': sharp(small).resize(3000, 3000, { fit: 'inside' }),
})) {
  test(`reads a photo ${kind}`, async () => {
    assertNear(placeOfLot(await read(image.toBuffer())), [x, y]);
  });
}

test('reads print that runs up the edge of an upright label', async () => {
  const { corners } = upright.lines.find(({ text }) => text.includes(LOT));
  const [[left, top], , [right, bottom]] = corners.map((corner) => corner.map(Math.round));
  const area = { left, top: top - 10, width: right - left, height: bottom - top + 20 };
  const input = await sharp(sample).extract(area).rotate(270).toBuffer();
  const { lines } = await read(
    sharp(sample)
      .composite([{ input, gravity: 'west' }])
      .toBuffer(),
  );
  assert.equal(lines.filter(({ text }) => text.includes(LOT)).length, 2);
});

test('reads a barcode, also when the label slants', async () => {
  const payloads = ({ barcodes }) => barcodes.map(({ text }) => text);
  assert.ok(payloads(upright).some((text) => text.includes(LOT)));
  assert.deepEqual(payloads(await read(sharp(sample).rotate(35).toBuffer())), payloads(upright));
});

test('finds nothing on a blank photo of any shape', async () => {
  for (const [width, height] of [
    [1, 1],
    [2000, 1],
    [3, 2000],
    [200, 150],
  ]) {
    const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });
    assert.deepEqual(await read(blank.jpeg().toBuffer()), {
      width,
      height,
      lines: [],
      barcodes: [],
    });
  }
});

test('refuses a request with a truncated or corrupt photo', async () => {
  const half = Math.floor(small.length / 2);
  for (const broken of [
    small.subarray(0, half),
    Buffer.from(small).fill(0xff, half, half + 500),
    Buffer.alloc(0),
  ]) {
    await assert.rejects(recognize([small, broken]), { code: 'notJpeg' });
  }
});

test('an abort drops the waiting photos and costs no worker', async () => {
  const started = workers.length;
  const client = new AbortController();
  // Were these read, the request behind them would outlast the test's time limit.
  const abandoned = recognize(Array(5000).fill(sample), client.signal);
  await sleep(100);
  client.abort(new Error('The client left.'));
  await assert.rejects(abandoned, /The client left/);
  await assert.rejects(recognize([small], client.signal), /The client left/);
  const [next] = await recognize([small], AbortSignal.timeout(60_000));
  assertNear(placeOfLot(next), [x, y]);
  assert.equal(workers.length, started);
});

test('reads again after losing every worker', async () => {
  const before = await read(small);
  await Promise.all(workers.splice(0).map((worker) => worker.terminate()));
  assert.deepEqual(await read(small), before);
});

// Draws the pictures in assets/. Run it with `npx tsx dev/drawIcons.ts`.
import path from 'node:path';

import sharp from 'sharp';

const BLUE = '#2563DB';
const BLUE_ON_DARK = '#6699FF';

/** A labelled reagent bottle between viewfinder brackets, `span` hundredths of the picture wide. */
const mark = (color: string, span: number) => `
  <g transform="scale(${span / 100})" fill="${color}">
    <path d="M-47-26v-10a11 11 0 0 1 11-11h10M26-47h10a11 11 0 0 1 11 11v10
             M47 26v10a11 11 0 0 1-11 11h-10M-26 47h-10a11 11 0 0 1-11-11v-10"
          fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round"/>
    <rect x="-13" y="-36" width="26" height="11" rx="3"/>
    <path fill-rule="evenodd"
          d="M-10-22h20c0 6 13 4 13 15v35a7 7 0 0 1-7 7h-32a7 7 0 0 1-7-7v-35c0-11 13-9 13-15z
             M-15-4a3 3 0 0 0-3 3v23a3 3 0 0 0 3 3h30a3 3 0 0 0 3-3v-23a3 3 0 0 0-3-3z"/>
    <path d="M-10 5.5h20M-10 15.5h10" stroke="${color}" stroke-width="5" stroke-linecap="round"/>
    <circle cx="9.5" cy="15.5" r="3"/>
  </g>`;

const tile = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

function picture(size: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
                    viewBox="-50 -50 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const PICTURES = {
  // The App Store refuses an icon with an alpha channel.
  icon: picture(1024, tile(0) + mark('#FFF', 66)).removeAlpha(),
  // Android may crop to a circle of 61%. Being one colour, this is also the monochrome icon.
  'adaptive-icon': picture(1024, mark('#FFF', 44)),
  splash: picture(1024, mark(BLUE, 70)),
  'splash-dark': picture(1024, mark(BLUE_ON_DARK, 70)),
  favicon: picture(96, tile(22) + mark('#FFF', 78)),
};

for (const [name, image] of Object.entries(PICTURES)) {
  void image.toFile(path.join(__dirname, `../assets/${name}.png`));
}

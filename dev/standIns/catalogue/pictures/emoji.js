import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';

const pathOf = file => fileURLToPath(new URL(file, import.meta.url));

const EXTRACTOR = pathOf('extractEmoji.js');
const EXTRACT = pathOf('../../../../dist/emoji.json');
const SIZE = 32;
const POSES = {
  'running-shoe': 'translate(1 1.6) scale(.9) rotate(-37 16 16)',
};

// The set's shadows multiply alpha by 127, which makes edges jagged at small sizes.
const smoothed = body => body.replaceAll(' 127 0"', ' 1 0"');

const extracted = () =>
  existsSync(EXTRACT) ? JSON.parse(readFileSync(EXTRACT)).bodies : {};

/**
 * Gives each name's SVG. The whole set is 100 MB of JSON, so a short-lived process extracts those in
 * use, and an installed package has only that extract.
 */
export async function readEmoji(names) {
  const bodies = extracted();
  if (names.every(name => bodies[name])) {
    return bodies;
  }
  await promisify(execFile)(process.execPath, [EXTRACTOR, EXTRACT, ...names]);
  return extracted();
}

async function solidPixels(body) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${body}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).raw().toBuffer();
  return Array.from({ length: SIZE * SIZE }, (_, index) => ({
    row: Math.floor(index / SIZE),
    rgba: bytes.subarray(index * 4, index * 4 + 4),
  })).filter(({ rgba }) => rgba[3] > 200);
}

const median = values =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Stands an emoji level in the middle of its square, and finds its main colour. */
export async function poseEmoji(name, body) {
  const level = `<g transform="${POSES[name] ?? ''}">${smoothed(body)}</g>`;
  const pixels = await solidPixels(level);
  const drop = (SIZE - 1 - pixels[0].row - pixels.at(-1).row) / 2;
  return {
    svg: `<g transform="translate(0 ${drop})">${level}</g>`,
    mainRgb: [0, 1, 2].map(channel =>
      median(pixels.map(({ rgba }) => rgba[channel])),
    ),
  };
}

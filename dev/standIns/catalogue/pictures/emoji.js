import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';

const PRINTER = fileURLToPath(new URL('printEmoji.js', import.meta.url));
const SIZE = 32;
const POSES = {
  'running-shoe': 'translate(1 1.6) scale(.9) rotate(-37 16 16)',
};

// The set's shadows multiply alpha by 127, which makes edges jagged at small sizes.
const smoothed = body => body.replaceAll(' 127 0"', ' 1 0"');

/** Gives each name's SVG. The whole set is 100 MB of JSON, so a short-lived process reads it. */
export async function readEmoji(names) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [PRINTER, ...names],
    { maxBuffer: Infinity },
  );
  return JSON.parse(stdout);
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

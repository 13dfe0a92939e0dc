// Makes streams/ again from titles.js, with ffmpeg: node dev/standIns/videos/film.js
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { PLAYLIST } from '../../../server/domains/media/index.js';
import { AD, TITLES } from './titles.js';

// A still picture under a clock, in long segments of few frames, keeps the files small.
const FRAMES_A_SECOND = 2;
const SEGMENT_S = 60;
const CLOCK = String.raw`%{eif\:t/60\:d}\:%{eif\:mod(t,60)\:d\:2}`;
const FONT = fileURLToPath(
  new URL('../../../app/src/assets/fonts/Poppins-Medium.ttf', import.meta.url),
);

const words = (text, size, x, y) =>
  `drawtext=fontfile='${FONT}':text='${text}':fontsize=${size}:fontcolor=white:x=${x}:y=${y}-ascent`;

const captioned = caption => [
  'drawbox=y=ih-48:h=48:color=black@0.6:t=fill',
  words(caption, 20, 20, 343),
  words(CLOCK, 22, 564, 343),
];

async function film({ svg, folder, durationS }, overlays) {
  const filters = [
    'format=yuv420p',
    'loop=-1:1',
    `setpts=N/${FRAMES_A_SECOND}/TB`,
    ...overlays,
  ];
  const args = [
    [
      '-v',
      'error',
      '-f',
      'image2pipe',
      '-framerate',
      FRAMES_A_SECOND,
      '-i',
      '-',
    ],
    ['-vf', filters.join(), '-t', durationS],
    ['-c:v', 'libx264', '-qp', 29, '-bf', 0, '-g', SEGMENT_S * FRAMES_A_SECOND],
    ['-f', 'hls', '-hls_time', SEGMENT_S, '-hls_playlist_type', 'vod'],
    ['-hls_segment_type', 'fmp4', '-hls_segment_filename', '%d.m4s', PLAYLIST],
  ];
  const input = await sharp(svg).resize(640).png().toBuffer();
  mkdirSync(folder, { recursive: true });
  execFileSync('ffmpeg', args.flat().map(String), { cwd: folder, input });
}

rmSync(new URL('streams', import.meta.url), { recursive: true, force: true });
await film(AD, [words(AD.name, 28, '(w-tw)/2', 180)]);
for (const { title, svg, episodes } of TITLES) {
  for (const episode of episodes) {
    const caption = [title, episode.title].filter(Boolean).join(' · ');
    await film({ ...episode, svg }, captioned(caption));
  }
}

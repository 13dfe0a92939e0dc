import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { DAY_S } from '../../../../rules/time.js';
import { OperatorError } from '../../../platform/errors.js';
import { PLAYLIST } from './files.js';

const SEGMENT_S = 6;
const QUALITIES = [
  { height: 360, maxKbps: 700 },
  { height: 720, maxKbps: 2500 },
];

async function run(program, args, cwd) {
  try {
    const options = { cwd, encoding: 'buffer', maxBuffer: Infinity };
    const { stdout } = await promisify(execFile)(
      program,
      ['-v', 'error', ...args.flat()],
      options,
    );
    return stdout;
  } catch (error) {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? `${program} is not installed. Adding video needs ffmpeg: apt install ffmpeg`
        : `${program} could not use that file:\n${String(error.stderr).trim()}`,
    );
  }
}

/** Gives `{path, durationS, height, hasSound}`, which the functions below take as `source`. */
export async function probe(file) {
  // An absolute path is never read as an option or a network address.
  const path = resolve(file);
  const { format, streams } = JSON.parse(
    await run('ffprobe', [
      '-show_format',
      '-show_streams',
      '-of',
      'json',
      path,
    ]),
  );
  const picture = streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  const durationS = Math.round(format.duration);
  if (!picture || !(durationS >= 1 && durationS <= DAY_S)) {
    throw new OperatorError(
      `${file} is not a video of between a second and a day.`,
    );
  }
  const hasSound = streams.some(stream => stream.codec_type === 'audio');
  return { path, durationS, height: picture.height, hasSound };
}

export const stillOf = ({ path, durationS }) =>
  run('ffmpeg', [
    ['-ss', String(durationS / 10), '-i', path, '-vf', 'scale=iw*sar:ih'],
    ['-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-'],
  ]);

// Square pixels and even sides, and never larger than the source.
const scaledTo = height =>
  `scale=w='2*trunc(oh*dar/2)':h='2*trunc(min(ih,${height})/2)',setsar=1`;

/** Writes H.264 and AAC in HLS, in each quality that the source is large enough to improve on. */
export function encode(source, folder) {
  const qualities = QUALITIES.filter(
    (_, i) => i === 0 || source.height > QUALITIES[i - 1].height,
  );
  const outputs = qualities.flatMap(({ height, maxKbps }, i) => [
    ['-map', '0:V:0', '-map', '0:a:0?', `-filter:v:${i}`, scaledTo(height)],
    [`-maxrate:v:${i}`, `${maxKbps}k`, `-bufsize:v:${i}`, `${2 * maxKbps}k`],
  ]);
  const variants = qualities.map((_, i) =>
    source.hasSound ? `v:${i},a:${i}` : `v:${i}`,
  );
  const args = [
    ['-i', source.path],
    ...outputs,
    ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'],
    ['-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_S})`],
    ['-c:a', 'aac', '-b:a', '96k', '-ac', '2'],
    ['-f', 'hls', '-hls_time', String(SEGMENT_S), '-hls_playlist_type', 'vod'],
    ['-hls_segment_type', 'fmp4', '-hls_segment_filename', 'q%v-%d.m4s'],
    ['-var_stream_map', variants.join(' '), '-master_pl_name', PLAYLIST],
    'q%v.m3u8',
  ];
  return run('ffmpeg', args, folder);
}

import { InvalidArgumentError, Option } from 'commander';
import { VIDEO_KINDS } from '../../../../rules/video.js';
import { OperatorError } from '../../../platform/errors.js';
import { encode, probe, stillOf } from './ffmpeg.js';
import { addAd, addEpisode, removeAd, removeVideo } from './library.js';
import { asPoster } from './posters.js';

const CLOCK_TIME = /^\d{1,3}(:[0-5]\d){1,2}$/;

const upTo = maxLength => typed => {
  const text = typed.trim();
  if (!text || text.length > maxLength) {
    throw new InvalidArgumentError(`Give 1 to ${maxLength} characters.`);
  }
  return text;
};
const aName = upTo(120);

function secondsOf(time) {
  if (!CLOCK_TIME.test(time.trim())) {
    throw new InvalidArgumentError('Give times such as 8:30,1:05:00.');
  }
  return time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

const streamOf = source => ({
  durationS: source.durationS,
  writeStream: folder => encode(source, folder),
});

async function addFile(ctx, file, { episode, adBreaks, ...video }) {
  const source = await probe(file);
  const poster = await asPoster(video.poster ?? (await stillOf(source))).catch(
    error => {
      throw new OperatorError(`The poster could not be read: ${error.message}`);
    },
  );
  const { n } = await addEpisode(
    ctx,
    { ...video, poster },
    { title: episode, adBreaksS: adBreaks, ...streamOf(source) },
  );
  console.log(
    `Added “${video.title}”${video.kind === 'series' ? `, episode ${n}` : ''}.`,
  );
}

async function addAdFile(ctx, file, { name }) {
  await addAd(ctx, { name, ...streamOf(await probe(file)) });
  console.log(`Added the ad “${name}”.`);
}

export function commands(program, withContext) {
  const removing = remove => async name => {
    await withContext(ctx => remove(ctx, name));
    console.log(`Removed “${name}”.`);
  };

  program
    .command('video:add <file>')
    .description(
      'add a title, or the next episode of a series, from a video file',
    )
    .requiredOption('--title <title>', 'the title’s name', aName)
    .addOption(
      new Option('--kind <kind>').choices(VIDEO_KINDS).makeOptionMandatory(),
    )
    .option('--synopsis <text>', 'what a new title is about', upTo(600))
    .option(
      '--poster <picture>',
      'a new title’s poster, in place of a frame of the video',
    )
    .option('--premium', 'a new title is for members only')
    .option('--episode <name>', 'the episode’s name', aName)
    .option('--ad-breaks <times>', 'when ads play: 8:30,17:00', times =>
      times.split(',').map(secondsOf),
    )
    .action((file, options) => withContext(ctx => addFile(ctx, file, options)));

  program
    .command('video:remove <title>')
    .description('remove a title and its files')
    .action(removing(removeVideo));

  program
    .command('video:add-ad <file>')
    .description('add an ad to those that fill the breaks')
    .requiredOption('--name <name>', 'a name to remove it by', aName)
    .action((file, options) =>
      withContext(ctx => addAdFile(ctx, file, options)),
    );

  program
    .command('video:remove-ad <name>')
    .description('stop showing an ad')
    .action(removing(removeAd));
}

import { cp } from 'node:fs/promises';
import {
  addAd,
  addEpisode,
  asPoster,
} from '../../../server/domains/media/index.js';
import { AD, TITLES } from './titles.js';

const withFiles = stream => ({
  ...stream,
  writeStream: folder => cp(stream.folder, folder, { recursive: true }),
});

export async function addDemoVideos(ctx) {
  const videos = await Promise.all(
    TITLES.map(async title => ({
      ...title,
      poster: await asPoster(title.svg),
    })),
  );
  await ctx.db.transaction(async () => {
    for (const video of videos.reverse()) {
      for (const episode of video.episodes) {
        await addEpisode(ctx, video, withFiles(episode));
      }
    }
    await addAd(ctx, withFiles(AD));
  });
}

const hasAnyVideo = ({ db }) =>
  db.one`select id from videos union all select id from video_ads limit 1`;

export default {
  open: () => ({
    async seed(ctx, { sampleData }) {
      if (sampleData && !(await hasAnyVideo(ctx))) {
        await addDemoVideos(ctx);
      }
    },
  }),
};

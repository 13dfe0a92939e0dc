import { VIDEO_KINDS } from '../../../../rules/video.js';
import {
  array,
  boolean,
  count,
  enumOf,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';

export const kind = enumOf(VIDEO_KINDS);

const card = {
  id: string,
  title: string,
  kind,
  synopsis: string,
  thumbUrl: string,
  premium: boolean,
  episodeCount: count,
  durationS: count,
};

const episode = {
  id: string,
  n: count,
  title: nullable(string),
  durationS: count,
  positionS: count,
};

const adBreak = object({
  atS: count,
  durationS: count,
  streamUrl: string,
  played: boolean,
});

export const video = object(
  {
    ...card,
    episodes: array(
      object({
        ...episode,
        streamUrl: nullable(string),
        adBreaks: array(adBreak),
      }),
    ),
    resume: object({ episodeId: string, positionS: count }),
    inWatchlist: boolean,
  },
  { now: time },
);

export const home = object({
  continueWatching: array(object({ ...card, episode: object(episode) })),
  rows: array(object({ kind, items: array(object(card)) })),
});

const watched = { userId: string, videoId: string, addedAt: time };

export const watchItem = object(watched);

export const watchItemWithCard = object({ ...watched, ...card });

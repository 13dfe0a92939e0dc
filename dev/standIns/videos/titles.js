import { MINUTE_S } from '../../../rules/time.js';
import * as posters from './posters.js';

const episode = (minutes, title, adBreaksS) => ({
  title,
  durationS: minutes * MINUTE_S,
  adBreaksS,
});

/** Newest first. The keys name the posters. */
const DETAILS = {
  train: {
    title: 'The Konkan Night Mail',
    kind: 'series',
    synopsis:
      'Six strangers share a sleeper coach down the coast, on the night that the monsoon closes the line.',
    episodes: [
      episode(16, 'Waiting List', [5 * MINUTE_S]),
      episode(3, 'The Long Tunnel', [30]),
      episode(3, 'Last Stop'),
    ],
  },
  fort: {
    title: 'Heirs of Sonagarh',
    kind: 'series',
    premium: true,
    synopsis:
      'Two sisters inherit a desert fort, its debts, and a locked room that is on no plan.',
    episodes: [episode(3, 'The Will'), episode(2, 'The Ninth Door')],
  },
  tea: {
    title: 'Two Sugars, No Credit',
    kind: 'series',
    synopsis:
      'A comedy about a tea stall whose owner knows everything that happens in the office upstairs.',
    episodes: [
      episode(2, 'Appraisal Week', [20]),
      episode(2, 'The Coffee Machine'),
    ],
  },
  kites: {
    title: 'A Wind for Meher',
    kind: 'film',
    synopsis:
      'A kite maker’s daughter has one January morning to win back the family’s rooftop.',
    episodes: [episode(4, null, [2 * MINUTE_S])],
  },
  mountains: {
    title: 'Before the Pass Closes',
    kind: 'film',
    premium: true,
    synopsis:
      'A postman carries the year’s last letter over the mountains, a day ahead of the snow.',
    episodes: [episode(4)],
  },
  backwater: {
    title: 'The Slow Boat Home',
    kind: 'film',
    synopsis:
      'After twenty years abroad, a cook takes the longest way back to his mother’s kitchen.',
    episodes: [episode(4)],
  },
  auto: {
    title: 'One and a Half Meter',
    kind: 'short',
    synopsis:
      'A comedy in which a late bridegroom meets the city’s only unhurried auto driver.',
    episodes: [episode(1)],
  },
  lamps: {
    title: 'The Lamp Next Door',
    kind: 'short',
    synopsis:
      'One doorstep in the lane is dark on Diwali, until a seven-year-old notices.',
    episodes: [episode(1)],
  },
  coast: {
    title: 'Keeper of Kadal Point',
    kind: 'short',
    synopsis:
      'On his last night at the lighthouse, one boat has still not come in.',
    episodes: [episode(1)],
  },
};

const posterNamed = new Map(Object.entries(posters));

const streamFolder = name => new URL(`streams/${name}/`, import.meta.url);

export const TITLES = Object.entries(DETAILS).map(([name, title]) => ({
  ...title,
  svg: Buffer.from(posterNamed.get(name)),
  episodes: title.episodes.map((one, index) => ({
    ...one,
    folder: streamFolder(`${name}-${index + 1}`),
  })),
}));

export const AD = {
  name: 'Potli Grocery. At your door tomorrow.',
  durationS: 5,
  svg: Buffer.from(posters.plain),
  folder: streamFolder('ad'),
};

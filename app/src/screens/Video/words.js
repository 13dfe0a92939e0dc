import { MINUTE_S } from '@potli/rules/time.js';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'video');

const inMinutes = seconds => ({ minutes: Math.ceil(seconds / MINUTE_S) });

export const lengthOf = ({ durationS }) => t('minutes', inMinutes(durationS));

export const timeLeftIn = ({ durationS, positionS }) =>
  t('minutesLeft', inMinutes(durationS - positionS));

export const episodeNumber = ({ n }) => t('episode', { n });

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Series · 3 episodes, or Film · 95 min */
export const factsOf = video =>
  dotted(
    t(`kind.${video.kind}`),
    video.kind === 'series'
      ? t('episodeCount', { count: video.episodeCount })
      : lengthOf(video),
  );

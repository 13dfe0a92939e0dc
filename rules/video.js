export const VIDEO_KINDS = ['series', 'film', 'short'];

const FINISHED_PERCENT = 95;

export const isFinished = ({ positionS, durationS }) =>
  positionS * 100 >= durationS * FINISHED_PERCENT;

/** Where an episode starts when the viewer picks it. */
export const startOf = episode => (isFinished(episode) ? 0 : episode.positionS);

/** Where a title goes on, given the episode last watched, if any. After the last one it starts over. */
export function resumePoint(episodes, lastEpisodeId) {
  const index = episodes.findIndex(({ id }) => id === lastEpisodeId);
  const last = episodes[index];
  return last && !isFinished(last)
    ? { episodeId: last.id, positionS: last.positionS }
    : { episodeId: (episodes[index + 1] ?? episodes[0]).id, positionS: 0 };
}

/** The break to play on getting further than before. A jump over several plays only the last. */
export const dueAdBreak = (adBreaks, { furthestS, positionS }) =>
  adBreaks
    .filter(({ atS, played }) => !played && furthestS < atS && atS <= positionS)
    .pop();

import { useEffect, useRef } from 'react';
import { useServerNow } from '../../../api/serverClock';
import { useSaveProgress } from '../../../api/video';
import { watchAppState } from '../../../device/appState';

const SAVE_EVERY_MS = 10_000;

/**
 * Gives `note(positionS, adDueAtS)`. What was last noted is saved every 10 s, when the app leaves
 * the front and on exit, with the time at which it was watched: a player left paused undoes nothing.
 */
export function useProgressSaver(episodeId) {
  const saveProgress = useSaveProgress();
  const nowMs = useServerNow();
  const noted = useRef(null);

  useEffect(() => {
    let saved = null;
    function save({ isLast = false } = {}) {
      if (noted.current && (isLast || noted.current !== saved)) {
        saved = noted.current;
        saveProgress({ progress: saved, isLast });
      }
    }
    const timer = setInterval(() => save(), SAVE_EVERY_MS);
    const stopWatching = watchAppState(() => save());
    return () => {
      clearInterval(timer);
      stopWatching();
      save({ isLast: true });
    };
  }, [saveProgress]);

  return (exactS, adDueAtS) => {
    const positionS = Math.floor(exactS);
    if (
      positionS !== noted.current?.positionS ||
      adDueAtS !== noted.current.adDueAtS
    ) {
      noted.current = { episodeId, positionS, adDueAtS, watchedAtMs: nowMs };
    }
  };
}

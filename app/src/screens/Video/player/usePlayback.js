import { dueAdBreak } from '@potli/rules/video.js';
import { useIsFocused } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProgressSaver } from './useProgressSaver';

// How long a stream that has run dry may wait for more.
const PATIENCE_MS = { online: 30_000, offline: 1000 };

/** Paused by the viewer, by leaving the app, or while another screen covers this one. */
function usePause() {
  const [isPaused, setPaused] = useState(false);
  const isCovered = !useIsFocused();
  useEffect(() => {
    const appState = AppState.addEventListener(
      'change',
      state => state === 'background' && setPaused(true),
    );
    return () => appState.remove();
  }, []);
  return [isPaused || isCovered, setPaused];
}

/** The ad that is playing, if any. Its stream has a clock of its own, so it never counts as progress. */
function useAdBreaks({ adBreaks }) {
  const [ad, setAd] = useState(null);
  const furthestS = useRef(-1);
  const dueAtS = useRef(undefined);
  function end() {
    dueAtS.current = undefined;
    setAd(null);
  }
  return {
    ad,
    /** Gives the time of the break whose ad is still to be seen, if there is one. */
    reach(positionS) {
      const due = dueAdBreak(adBreaks, {
        furthestS: furthestS.current,
        positionS,
      });
      furthestS.current = Math.max(furthestS.current, positionS);
      if (due) {
        dueAtS.current = due.atS;
        setAd({ ...due, leftS: due.durationS });
      }
      return dueAtS.current;
    },
    adStream: ad && {
      url: ad.streamUrl,
      startS: 0,
      onPosition: playedS =>
        setAd(
          playing =>
            playing && {
              ...playing,
              leftS: Math.max(playing.durationS - playedS, 0),
            },
        ),
      onEnd: end,
      onError: end,
    },
  };
}

/** A failure is forgotten when the connection comes back, which starts the stream again. */
function useFailure() {
  const [hasFailed, setFailed] = useState(false);
  useEffect(
    () => onlineManager.subscribe(isOnline => isOnline && setFailed(false)),
    [],
  );
  return [hasFailed, setFailed];
}

/** One sitting of an episode. `stream` holds the props of the VideoStream to show now. */
export function usePlayback(episode, { startS, onEnd }) {
  const player = useRef(null);
  const [positionS, setPositionS] = useState(startS);
  const [hasFailed, setFailed] = useFailure();
  const isOnline = useIsOnline();
  const [isPaused, setPaused] = usePause();
  const { ad, adStream, reach } = useAdBreaks(episode);
  const note = useProgressSaver(episode.id);
  const withinEpisode = seconds =>
    Math.min(Math.max(seconds, 0), episode.durationS);

  function moveTo(seconds) {
    setPositionS(seconds);
    note(seconds, reach(seconds));
  }

  const episodeStream = {
    ref: player,
    url: episode.streamUrl,
    startS: positionS,
    onPosition: seconds => moveTo(withinEpisode(seconds)),
    onEnd() {
      note(episode.durationS);
      onEnd();
    },
    onError: () => setFailed(true),
  };

  return {
    positionS,
    durationS: episode.durationS,
    ad,
    isPaused,
    hasFailed,
    isOnline,
    stream: {
      ...(adStream ?? episodeStream),
      // An ad that fails is dropped, unless the connection is to blame.
      ...(!isOnline && { onError: episodeStream.onError }),
      patienceMs: isOnline ? PATIENCE_MS.online : PATIENCE_MS.offline,
      paused: isPaused,
      onInterrupt: () => setPaused(true),
    },
    togglePause: () => setPaused(!isPaused),
    recover: () => setFailed(false),
    seek(seconds) {
      // A second short of the end, so that every player plays into it and reports it.
      const targetS = withinEpisode(Math.min(seconds, episode.durationS - 1));
      player.current?.seek(targetS);
      moveTo(targetS);
    },
  };
}

import { dueAdBreak } from '@potli/rules/video.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useProgressSaver } from './useProgressSaver';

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
  const end = () => setAd(null);
  return {
    ad,
    reach(positionS) {
      const due = dueAdBreak(adBreaks, {
        furthestS: furthestS.current,
        positionS,
      });
      furthestS.current = Math.max(furthestS.current, positionS);
      if (due) {
        setAd({ ...due, leftS: due.durationS });
      }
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

/** One sitting of an episode. `stream` holds the props of the VideoStream to show now. */
export function usePlayback(episode, { startS, onEnd }) {
  const player = useRef(null);
  const [positionS, setPositionS] = useState(startS);
  const [hasFailed, setFailed] = useState(false);
  const [isPaused, setPaused] = usePause();
  const { ad, adStream, reach } = useAdBreaks(episode);
  const note = useProgressSaver(episode.id);
  const withinEpisode = seconds =>
    Math.min(Math.max(seconds, 0), episode.durationS);

  function moveTo(seconds) {
    setPositionS(seconds);
    note(seconds);
    reach(seconds);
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
    stream: {
      ...(adStream ?? episodeStream),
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

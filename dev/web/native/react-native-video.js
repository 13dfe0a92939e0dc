import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native-web';

const FILL = { width: '100%', height: '100%' };

/** Plays `source` in the element through hls.js, which is fetched on first use. Gives a function that stops it. */
function attach(video, { uri, startPosition }, fail) {
  const attached = import('hls.js/light').then(({ default: Hls }) => {
    const hls = new Hls({ startPosition: startPosition / 1000 });
    hls.on(
      Hls.Events.ERROR,
      (_event, { fatal, error }) => fatal && fail(error),
    );
    hls.loadSource(uri);
    hls.attachMedia(video);
    return hls;
  }, fail);
  return () => attached.then(hls => hls?.destroy());
}

export default function Video({
  ref,
  source,
  paused,
  style,
  onLoad,
  onBuffer,
  onProgress,
  onSeek,
  onEnd,
  onError,
}) {
  const element = useRef(null);
  const fail = useEffectEvent(error => {
    onError({ error });
  });

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      element.current.currentTime = seconds;
    },
  }));

  useEffect(
    () => attach(element.current, source, error => fail(error)),
    [source],
  );

  useEffect(() => {
    if (paused) {
      element.current.pause();
    } else {
      // A load or a pause that overtakes `play` rejects it.
      element.current
        .play()
        .catch(error => error.name === 'AbortError' || fail(error));
    }
  }, [paused]);

  return (
    <View style={style}>
      <video
        ref={element}
        aria-hidden
        autoPlay={!paused}
        playsInline
        style={FILL}
        onLoadedData={({ target }) => onLoad({ duration: target.duration })}
        onWaiting={() => onBuffer({ isBuffering: true })}
        onCanPlay={() => onBuffer({ isBuffering: false })}
        onTimeUpdate={({ target }) =>
          onProgress({ currentTime: target.currentTime })
        }
        onSeeked={({ target }) => onSeek({ currentTime: target.currentTime })}
        onEnded={() => onEnd()}
      />
    </View>
  );
}

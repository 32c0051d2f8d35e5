import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { palette } from '@/constants/theme';
import type { MediaSource } from '@/services/media/mediaSource';
import { startPlayback } from '@/services/media/playback';

interface Props {
  source: MediaSource;
  /** Loads the clip and draws nothing. */
  standBy: boolean;
  playing: boolean;
  onFailure: () => void;
}

export function LoopingClip({ source, standBy, playing, onFailure }: Props): ReactElement | null {
  const view = useRef<VideoView>(null);
  const [hasFrame, setHasFrame] = useState(false);
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
    created.muted = true;
    // Otherwise even a muted clip stops the member's music.
    created.audioMixingMode = 'mixWithOthers';
  });
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (player.status === 'error') reportFailure();
    const listener = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') reportFailure();
    });
    return () => listener.remove();
  }, [player]);

  useEffect(() => {
    if (standBy || !playing) {
      player.pause();
      return undefined;
    }
    startPlayback(player, view.current);
    // Phones pause a video in the background and don't start it again.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') startPlayback(player, view.current);
    });
    return () => listener.remove();
  }, [player, playing, standBy]);

  return standBy ? null : (
    <VideoView
      ref={view}
      player={player}
      playsInline
      nativeControls={false}
      contentFit="contain"
      // A surface view would ignore the rounded corners.
      surfaceType="textureView"
      onFirstFrameRender={() => setHasFrame(true)}
      style={[styles.video, hasFrame && styles.opaque]}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  // The poster behind would otherwise show beside a clip that isn't square.
  opaque: { backgroundColor: palette.page },
});

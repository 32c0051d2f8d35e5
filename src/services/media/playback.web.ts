import type { VideoPlayer, VideoView } from 'expo-video';

/** expo-video drops the promise of `play()`, which rejects if the clip is bad or goes away. */
export function startPlayback(_player: VideoPlayer, view: VideoView | null): void {
  const element = view?.nativeRef.current as HTMLVideoElement | null | undefined;
  element?.play().catch(() => undefined);
}

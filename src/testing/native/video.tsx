import { useState } from 'react';
import { View } from 'react-native';

class VideoPlayer {
  status = 'readyToPlay';
  playing = false;
  constructor(readonly source: { uri: string }) {}
  play = () => void (this.playing = true);
  pause = () => void (this.playing = false);
  addListener = () => ({ remove() {} });
}

export function useVideoPlayer(source: { uri: string }, setUp: (player: VideoPlayer) => void) {
  const [player] = useState(() => {
    const created = new VideoPlayer(source);
    setUp(created);
    return created;
  });
  return player;
}

export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}

import { type CuePlayer, playUntilEnd } from './cuePlayer';

// Safari lets a timer play only an element that a tap has loaded. expo-audio makes a new element
// for each clip, so the web keeps one of its own for them all.
const speaker = new Audio();
document.addEventListener('click', () => speaker.load(), { once: true, capture: true });

// Where the Audio Session API exists, this plays a cue over the member's music.
const { audioSession } = navigator as { audioSession?: { type: string } };
if (audioSession) audioSession.type = 'transient';

const elementCues: CuePlayer = {
  idle: async () => undefined,
  play: ({ uri }, signal) =>
    playUntilEnd(signal, ({ started, ended, failed }) => {
      speaker.src = uri;
      speaker.onended = ended;
      speaker.play().then(started, failed);
      return () => speaker.pause();
    }),
};

export function chooseCuePlayer(): CuePlayer {
  return elementCues;
}

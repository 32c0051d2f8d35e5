import { File, Paths } from 'expo-file-system';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { moveApp } from '@/testing/native/appState';
import { speaker } from '@/testing/native/audio';
import { nativeTrackPlayer, trackPlayer } from '@/testing/native/trackPlayer';
import { chooseCuePlayer } from './chooseCuePlayer';
import { ignorePlayerLinks } from './notificationLink';
import { Voice } from './voice';

const isAndroid = Platform.OS === 'android';
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

async function openClip(name: string) {
  const file = new File(Paths.cache, name);
  if (name !== 'damaged') file.write('sound');
  return { source: { uri: file.uri }, release() {} };
}

function voiceFor(speaksWithScreenOff: boolean): Voice {
  return new Voice(chooseCuePlayer({ title: 'Day 1', speaksWithScreenOff }), openClip);
}

async function turns(count: number): Promise<void> {
  for (let turn = 0; turn < count; turn += 1) await new Promise(setImmediate);
}

async function say(voice: Voice, ...cues: string[]): Promise<void> {
  voice.say(cues);
  await turns(50);
}

beforeEach(() => {
  Object.assign(trackPlayer, { played: [], isBroken: false });
  speaker.played = [];
  NativeModules.TrackPlayer = nativeTrackPlayer;
  moveApp('active');
});

test('by default, cues play in order over the member’s music', async () => {
  const voice = voiceFor(false);
  await say(voice, 'rest', 'next-up');
  await voice.close();
  expect((isAndroid ? speaker : trackPlayer).played).toEqual(['rest', 'next-up']);
  expect(speaker).toMatchObject({ mode: { interruptionMode: 'duckOthers' }, players: 0 });
  expect(trackPlayer.track).toBeNull();
});

test('silence keeps a running workout alive out of sight, and stops with its clock', async () => {
  const voice = voiceFor(true);
  voice.standBy(true);
  await say(voice, 'start');
  expect(trackPlayer.isPlaying).toBe(isAndroid);

  moveApp('background');
  await say(voice, 'halfway');
  expect(trackPlayer.played).toEqual(['start', 'halfway']);
  expect(trackPlayer).toMatchObject({ track: 'silence.wav', isPlaying: true, repeats: true });
  const wav = Buffer.from(await new File(Paths.cache, 'silence.wav').bytes());
  expect([wav.toString('ascii', 0, 4), wav.readUInt32LE(40)]).toEqual(['RIFF', wav.length - 44]);

  await voice.close();
  expect(trackPlayer).toMatchObject({ track: null, isPlaying: false });
});

(isAndroid ? test : test.skip)(
  'the task that runs timers with the screen off never ends',
  async () => {
    await voiceFor(true).close();
    const [[, provideTask]] = registerTask.mock.calls;
    const ended = jest.fn();
    void provideTask()({}).then(ended);
    await turns(5);
    expect(ended).not.toHaveBeenCalled();
  },
);

test.each([false, true])(
  'a cue cut off at any moment gives the music back (%s)',
  async (screenOff) => {
    for (let delay = 0; delay < 8; delay += 1) {
      const voice = voiceFor(screenOff);
      voice.say(['three']);
      for (let step = 0; step < 20; step += 1) await Promise.resolve();
      await turns(delay);
      voice.hush();
      await turns(20);
      expect(trackPlayer.track).toBeNull();
      expect(speaker).toMatchObject({ lowersMusic: false, players: 0 });
    }
  },
);

test('expo-audio takes over when track-player fails, and skips a damaged clip', async () => {
  trackPlayer.isBroken = true;
  await say(voiceFor(true), 'three', 'damaged', 'one');
  expect(speaker.played).toEqual(['three', 'one']);
  expect(trackPlayer.track).toBeNull();
});

test('Expo Go, which has no track-player, still speaks', async () => {
  delete NativeModules.TrackPlayer;
  await say(voiceFor(true), 'start');
  expect(speaker.played).toEqual(['start']);
});

test('a tap on the playback notification leaves the member where they were', () => {
  const path = 'trackplayer://notification.click';
  expect(ignorePlayerLinks({ path, initial: false })).toBeNull();
  expect(ignorePlayerLinks({ path, initial: true })).toBe('/');
  expect(ignorePlayerLinks({ path: '/eat', initial: false })).toBe('/eat');
});

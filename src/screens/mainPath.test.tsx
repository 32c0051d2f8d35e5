/** @jest-environment ./src/testing/serverEnvironment.ts */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { heading, openApp, openAsMember, tap, type, webOnlyParts } from '@/testing/app';
import { speaker } from '@/testing/native/audio';
import { pressBackButton } from '@/testing/native/backButton';
import { keychain } from '@/testing/native/keychain';
import { setAirplaneMode } from '@/testing/native/netInfo';
import { trackPlayer } from '@/testing/native/trackPlayer';
import { ApiMember, newEmail } from '../../tools/testing/apiMember';

const cuesHeard = () => (Platform.OS === 'ios' ? trackPlayer.played : speaker.played);

function memberSignedIn(): ApiMember {
  return new ApiMember(server, { token: keychain.get('token') });
}

async function finishAndSave(): Promise<void> {
  await tap('Workout options');
  expect(webOnlyParts()).toEqual([]);
  await tap(/^Finish early/);
  await heading('Log session');
  expect(webOnlyParts()).toEqual([]);
  await tap('RPE 7', 'radio');
  await tap('Save workout');
  await heading('Today');
}

afterEach(() => setAirplaneMode(false));

test('a new member signs in, starts a plan, trains and reaches day 2', async () => {
  openApp();
  const email = newEmail();
  const code = server.nextCodeFor(email);
  await type('Email', email);
  await tap('Send me a code');
  await type('Six-digit code', await code);
  await tap('Sign in');

  await heading('What’s your goal?');
  if (Platform.OS === 'android') {
    await tap('Next');
    act(() => expect(pressBackButton()).toBe(true));
    await heading('What’s your goal?');
  }
  while (!screen.queryByText('Start plan')) {
    expect(webOnlyParts()).toEqual([]);
    await tap('Next');
  }
  await tap('Start plan');
  await tap('Start 7-day free trial');

  await heading('Today');
  await tap(/^Week 1 · Day 1/);
  await tap('Start workout');
  await waitFor(() => expect(cuesHeard()).not.toEqual([]));
  expect(screen.getByTestId('video').props.player).toMatchObject({ playing: true, muted: true });
  while (!screen.queryByText('Log set')) await tap(/^Skip/);
  await tap('Log set');
  await finishAndSave();

  await screen.findByText(/^Week 1 · Day 2/);
  await screen.findByLabelText('Streak: 1 day');
  await waitFor(async () =>
    expect(await memberSignedIn().records('sessionLog')).toMatchObject([{ rpe: 7 }]),
  );
});

test('a member sees the week’s meals, scales a recipe and ticks the shopping list', async () => {
  const member = await openAsMember('/eat', { profile: { householdSize: 2 } });
  await heading('Eat');
  const [breakfast] = await screen.findAllByLabelText(/^\w+ breakfast: /);
  fireEvent.press(breakfast);
  await screen.findByLabelText('Increase servings');
  await tap('Back');

  act(() => router.push('/recipes/classic-porridge'));
  await screen.findByText('200 g');
  for (let servings = 2; servings < 5; servings += 1) await tap('Increase servings');
  await screen.findByText('500 g');
  await tap('Back');

  await tap(/^Shopping list/);
  await tap('Make my list');
  const [line] = await screen.findAllByRole('checkbox', { checked: false });
  fireEvent.press(line);
  await screen.findByRole('checkbox', { checked: true });
  expect(webOnlyParts()).toEqual([]);
  await waitFor(async () => expect(await member.records('shoppingTick')).toHaveLength(1));
});

test('a downloaded workout plays in airplane mode, and its log syncs afterwards', async () => {
  const member = await openAsMember('/workouts/first-strength-session');
  await tap(/^Download/);
  await screen.findByText(/^Ready offline/);
  act(() => setAirplaneMode(true));
  cuesHeard().length = 0;

  await tap('Start workout');
  const { player } = (await screen.findByTestId('video')).props;
  expect(player.source.uri).toMatch(/^file:.*march-in-place\.mp4$/);
  await waitFor(() => expect(cuesHeard()).toContain('cues~march-in-place.mp3'));
  await tap('Skip');
  await tap('Skip set');
  await finishAndSave();
  expect(await member.records('sessionLog')).toEqual([]);

  act(() => setAirplaneMode(false));
  await waitFor(async () => expect(await member.records('sessionLog')).toHaveLength(1));
});

/** @jest-environment ./src/testing/serverEnvironment.ts */
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { t } from '@/i18n';
import { openApp, signIn, webOnlyParts } from '@/testing/app';
import { createMember, STAFF_EMAIL } from '../../tools/testing/apiMember';

const ROUTES = readdirSync('app/(member)', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`)
  // These two need a workout in progress, and the main path's test draws them.
  .filter((route) => route !== '/player' && route !== '/log')
  .sort();

/** The id to open, by the part of the path that comes before it. */
const ids: Record<string, string> = {
  entries: randomUUID(),
  exercises: 'march-in-place',
  logs: randomUUID(),
  plans: 'strength',
  recipes: 'classic-porridge',
  workouts: 'first-strength-session',
};

beforeAll(async () => {
  const coach = await createMember(server, { email: STAFF_EMAIL });
  const unmeasured = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };
  await coach.save('progressEntry', ids.entries, {
    date: '2025-11-03',
    weightKg: 74,
    ...unmeasured,
  });
  await coach.save('sessionLog', ids.logs, {
    ...{ workoutId: ids.workouts, date: '2025-11-03', completedAt: '2025-11-03T08:00:00.000Z' },
    ...{ durationSec: 900, rpe: 6, entries: [{ exerciseId: ids.exercises, set: 1, reps: 10 }] },
  });
  ids.posts = (await coach.call<{ id: string }>('POST', '/posts', { body: 'Week one done.' })).id;
  ids.support = coach.signIn.user.id;
  await signIn(coach);
});

test.each(ROUTES)('%s draws on a phone', async (route) => {
  openApp(
    route
      .replace('[kind]', 'recipes')
      .replace(/([\w-]+)\/\[id\]/, (_, kind) => `${kind}/${ids[kind]}`),
  );
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0));
  const deadEnds = [t('crash.message'), t('common.notFoundTitle')];
  expect(deadEnds.filter((words) => screen.queryByText(words))).toEqual([]);
  expect(webOnlyParts()).toEqual([]);
});

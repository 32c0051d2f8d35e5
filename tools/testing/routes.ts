import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import type { ApiMember } from './apiMember';

/** The routes of the files in a folder, written as the router writes them: `/recipes/[id]`. */
export function routesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`)
    .sort();
}

/** These two need a workout in progress. */
export const WORKOUT_ROUTES = ['/player', '/log'];

/** Gives a member of staff one item for each `[id]` route, and returns each route's address. */
export async function fillRoutes(coach: ApiMember): Promise<(route: string) => string> {
  const post = await coach.call<{ id: string }>('POST', '/posts', { body: 'Week one done.' });
  // By the part of the path that comes before the id.
  const ids = {
    entries: randomUUID(),
    exercises: 'march-in-place',
    logs: randomUUID(),
    plans: 'strength',
    posts: post.id,
    recipes: 'classic-porridge',
    support: coach.signIn.user.id,
    workouts: 'first-strength-session',
  };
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
  return (route) =>
    route.replace('[kind]', 'recipes').replace(/([\w-]+)\/\[id\]/, (_, kind: keyof typeof ids) => {
      if (!ids[kind]) throw new Error(`${route} needs an id in fillRoutes.`);
      return `${kind}/${ids[kind]}`;
    });
}

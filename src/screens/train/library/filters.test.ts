import { expect, test } from 'vitest';
import { type TrainingSetup, type Workout, workoutSchema } from '#domain';
import { filterWorkouts, type WorkoutFilters } from './filters';

function workout(id: string, fields: Partial<Workout>): Workout {
  const usual = { title: id, type: 'strength', location: 'any', durationMin: 40, blocks: [] };
  return workoutSchema.parse({ ...usual, id, status: 'published', ...fields });
}

const WORKOUTS = [
  workout('barbell', { location: 'gym', equipment: ['barbell'] }),
  workout('bench', { location: 'home', equipment: ['dumbbells', 'bench'] }),
  workout('dumbbells', { equipment: ['dumbbells'] }),
  workout('sprints', { type: 'hiit', durationMin: 18 }),
  workout('grows', { type: 'hiit', durationMin: 19 }),
  workout('break', { type: 'quick', durationMin: 10 }),
  workout('in-a-plan', { planOnly: true }),
];
const setup: TrainingSetup = { level: 'beginner', location: 'home', equipment: ['dumbbells'] };
const minutesOf = ({ id, durationMin }: Workout): number => (id === 'grows' ? 23 : durationMin);

test.each<[Partial<WorkoutFilters>, string[]]>([
  [{}, ['sprints', 'grows', 'dumbbells', 'break', 'barbell', 'bench']],
  [{ type: 'quick' }, ['sprints', 'break']],
  [{ type: 'strength', location: 'home' }, ['dumbbells', 'bench']],
  [{ type: 'strength', location: 'gym' }, ['dumbbells', 'barbell']],
  [{ type: 'strength', equipment: 'mine' }, ['dumbbells']],
  [{ equipment: 'none' }, ['sprints', 'grows', 'break']],
  [{ equipment: 'dumbbells' }, ['dumbbells', 'bench']],
])('%j gives %j', (chosen, ids) => {
  const filters = { type: null, location: null, equipment: null, ...chosen };
  expect(filterWorkouts(WORKOUTS, filters, { setup, minutesOf }).map(({ id }) => id)).toEqual(ids);
});

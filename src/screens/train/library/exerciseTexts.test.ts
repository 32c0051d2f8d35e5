import { expect, test } from 'vitest';
import { loadExercises } from '#content/exercises';
import { buildSearch } from '@/hooks/searchIndex';
import { exerciseTexts } from './exerciseTexts';

const search = buildSearch(loadExercises(), exerciseTexts);

test.each([
  ['sqaut', 'Bodyweight Squat'],
  ['press up', 'Knee Push-Up'],
  ['stomach', 'Plank'],
  ['legs no equipment', 'Reverse Lunge'],
  ['star jumps', 'Jumping Jack'],
  ['cardio', 'Step Jack'],
  ['warm up', 'Arm Circles'],
])('"%s" finds %s in the starter library', (query, name) => {
  expect(search(query).map((exercise) => exercise.name)).toContain(name);
});

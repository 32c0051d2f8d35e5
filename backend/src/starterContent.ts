import path from 'node:path';
import { loadExercises } from '#content/exercises';
import { loadCoachWeeks, loadFoods, loadRecipes } from '#content/meals';
import { CONTENT_DIR } from '#content/readJson';
import { loadTrainingPlans, loadWorkouts } from '#content/training';
import type { ContentLists } from './services/contentRows';

export const STARTER_MEDIA_DIR = path.join(CONTENT_DIR, 'media');

export function loadStarterContent(): ContentLists {
  return {
    exercises: loadExercises(),
    workouts: loadWorkouts(),
    plans: loadTrainingPlans(),
    foods: loadFoods(),
    recipes: loadRecipes(),
    'meal-plans': loadCoachWeeks(),
  };
}

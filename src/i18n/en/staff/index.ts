import { editing } from './editing';
import { mealForms } from './mealForms';
import { members } from './members';
import { trainingForms } from './trainingForms';

/** Not among the other strings: `staffStrings.ts` adds these with the console's screens. */
export const staff = { ...members, ...editing, ...mealForms, ...trainingForms };

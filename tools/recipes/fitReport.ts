// Usage: npx tsx tools/recipes/fitReport.ts [--all]
// Fits each coach's week to a seeded member of every diet and allergen pair. It prints each diet,
// then the pairs that miss any standard, or with --all every pair.
import { buildMealLibrary, DIET_PREFS, roundTo, sumOf } from '#domain';
import { loadCoachWeeks, loadFoods, loadRecipes } from '#content/meals';
import {
  EVERY_RESTRICTION,
  fitRates,
  restrictionName,
  surveyFits,
  type SurveyedWeek,
} from './fitSurvey';

function rowOf(weeks: readonly SurveyedWeek[]): Record<string, number> {
  const percentages = Object.entries(fitRates(weeks)).map(([name, share]): [string, number] => [
    name,
    roundTo(share * 100, 1),
  ]);
  const changes = weeks.flatMap(({ fitted }) => fitted.changes);
  const forSafety = changes.filter(({ reason }) => reason === 'diet' || reason === 'allergen');
  return {
    weeks: weeks.length,
    unsafe: sumOf(weeks, ({ unsafeSlots }) => unsafeSlots),
    ...Object.fromEntries(percentages),
    peakProtein: roundTo(Math.max(...weeks.map((week) => week.proteinReached)) * 100, 0),
    peakOfCeiling: roundTo(Math.max(...weeks.map((week) => week.ceilingReached)) * 100, 0),
    safetySwaps: roundTo(forSafety.length / weeks.length, 1),
    otherSwaps: roundTo((changes.length - forSafety.length) / weeks.length, 1),
  };
}

function printTable(groups: [string, SurveyedWeek[]][]): void {
  console.table(Object.fromEntries(groups.map(([name, weeks]) => [name, rowOf(weeks)])));
}

const coachWeeks = loadCoachWeeks();
const library = buildMealLibrary({ recipes: loadRecipes(), foods: loadFoods(), coachWeeks });
const weeks = surveyFits(EVERY_RESTRICTION, coachWeeks.length, library);

printTable([
  ['all', weeks],
  ...DIET_PREFS.map((diet): [string, SurveyedWeek[]] => [
    diet,
    weeks.filter(({ eater }) => eater.dietPref === diet),
  ]),
]);
printTable(
  EVERY_RESTRICTION.map(restrictionName)
    .map((name): [string, SurveyedWeek[]] => [
      name,
      weeks.filter(({ eater }) => restrictionName(eater) === name),
    ])
    .filter(
      ([, group]) =>
        process.argv.includes('--all') || Object.values(fitRates(group)).some((rate) => rate < 1),
    ),
);

const times = weeks.map(({ milliseconds }) => milliseconds).sort((first, second) => first - second);
const timeAt = (share: number): string => times[Math.floor(times.length * share)]?.toFixed(1) ?? '';
console.log(
  `A fit takes ${timeAt(0.5)} ms at the median and ${timeAt(0.99)} ms at the 99th percentile.`,
);

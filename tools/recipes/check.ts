// Usage: npx tsx tools/recipes/check.ts [file…]   (every file of content/recipes by default)
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import {
  ALLERGENS,
  DIET_TAGS,
  fatEnergyShare,
  MEALS,
  proteinEnergyShare,
  recipeSourceSchema,
  unknownFoodIds,
  type Recipe,
} from '#domain';
import { loadFoods, toStarterRecipe } from '#content/meals';
import { readJsonFolder } from '#content/readJson';
import { starterRecipeProblems } from './problems';

function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

function describe(recipe: Recipe): string {
  const diet = recipe.dietTags.find((tag) => DIET_TAGS.indexOf(tag) < 3) ?? 'meat';
  return [
    recipe.id,
    `${recipe.kcal} kcal`,
    `P ${recipe.proteinG} (${percent(proteinEnergyShare(recipe))})`,
    `C ${recipe.carbsG}`,
    `F ${recipe.fatG} (${percent(fatEnergyShare(recipe))})`,
    `fibre ${recipe.fibreG}`,
    `Na ${recipe.sodiumMg}`,
    `${diet} [${recipe.allergens.join(' ')}]`,
  ].join('  ');
}

function countsByMeal(recipes: readonly Recipe[]): Record<string, number> {
  return Object.fromEntries(
    MEALS.map((meal) => [meal, recipes.filter(({ mealType }) => mealType === meal).length]),
  );
}

function printCounts(recipes: readonly Recipe[]): void {
  const groups: [string, readonly Recipe[]][] = [['all', recipes]];
  for (const tag of DIET_TAGS) {
    groups.push([tag, recipes.filter(({ dietTags }) => dietTags.includes(tag))]);
  }
  for (const allergen of ALLERGENS) {
    groups.push([
      `no ${allergen}`,
      recipes.filter(({ allergens }) => !allergens.includes(allergen)),
    ]);
  }
  console.table(Object.fromEntries(groups.map(([name, group]) => [name, countsByMeal(group)])));
}

const files = process.argv.slice(2);
const entries = files.length
  ? files.flatMap((file): unknown => JSON.parse(readFileSync(file, 'utf8')))
  : readJsonFolder('recipes');
const foods = loadFoods();
const recipes: Recipe[] = [];
let problemCount = 0;

for (const entry of z.array(z.looseObject({ id: z.string() })).parse(entries)) {
  const { data: source, error } = recipeSourceSchema.safeParse(entry);
  const problems = source
    ? starterRecipeProblems(source, foods)
    : error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  if (recipes.some(({ id }) => id === entry.id)) problems.push('the id is used twice');

  const isDerivable = source && unknownFoodIds(source, foods).length === 0;
  const recipe = isDerivable ? toStarterRecipe(source, foods) : undefined;
  if (recipe) recipes.push(recipe);
  console.log(recipe ? describe(recipe) : entry.id);
  for (const problem of problems) console.log(`  PROBLEM ${entry.id}: ${problem}`);
  problemCount += problems.length;
}

printCounts(recipes);
console.log(`${entries.length} recipes, ${problemCount} problems`);
process.exitCode = problemCount > 0 ? 1 : 0;

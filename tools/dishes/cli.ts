import { loadRecipes } from '#content/meals';
import { loadPlatings } from './library';
import { renderDish } from './render';
import { DISHES_PER_SHEET, writeSheet, type SheetEntry } from './sheet';

const USAGE = 'Usage: npx tsx tools/dishes/cli.ts sheet|render [recipe ids…]';

function chooseDishes(ids: string[]): SheetEntry[] {
  const platings = loadPlatings();
  const titles = new Map(loadRecipes().map(({ id, title }) => [id, title]));
  return (ids.length > 0 ? ids : [...titles.keys()]).map((recipeId) => {
    const title = titles.get(recipeId);
    const line = platings.get(recipeId);
    if (!title) throw new Error(`There is no recipe "${recipeId}".`);
    if (!line) throw new Error(`"${recipeId}" has no line in tools/dishes/platings.`);
    return { recipeId, title, line };
  });
}

async function sheet(dishes: SheetEntry[]): Promise<void> {
  for (let first = 0; first < dishes.length; first += DISHES_PER_SHEET) {
    const page = dishes.slice(first, first + DISHES_PER_SHEET);
    console.log(await writeSheet(page, `sheet-${first / DISHES_PER_SHEET + 1}`));
  }
}

async function render(dishes: SheetEntry[]): Promise<void> {
  let drawn = 0;
  for (const { recipeId, line } of dishes) drawn += Number(await renderDish(recipeId, line));
  console.log(`Drew ${drawn}; ${dishes.length - drawn} were up to date.`);
}

async function main([command, ...ids]: string[]): Promise<void> {
  if (command === 'sheet') return sheet(chooseDishes(ids));
  if (command === 'render') return render(chooseDishes(ids));
  throw new Error(USAGE);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

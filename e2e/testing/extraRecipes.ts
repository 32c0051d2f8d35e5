import type { Page } from '@playwright/test';
import { deriveRecipe, type Food, type Recipe, type RecipeSource } from '#domain';

type ExtraRecipe = Pick<RecipeSource, 'id' | 'baseServings' | 'ingredients'>;

/** Adds recipes to what one page is sent, leaving the shared server's catalogue as it is. */
export async function addRecipes(page: Page, recipes: ExtraRecipe[]): Promise<void> {
  await page.route('**/api/recipes', async (route) => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const foodReply = await route.fetch({ url: new URL('foods', response.url()).href });
    const foods = ((await foodReply.json()) as { items: Food[] }).items;
    const { items } = (await response.json()) as { items: [Recipe, ...Recipe[]] };
    const extras = recipes.map((recipe) =>
      deriveRecipe({ ...items[0], ...recipe, title: recipe.id }, foods),
    );
    const headers = { etag: response.headers().etag ?? '' };
    return route.fulfill({ headers, json: { items: [...items, ...extras] } });
  });
}

import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { loadFoods, loadRecipes } from '#content/meals';
import { drawDish } from './draw';
import { LAYOUTS } from './layouts';
import { loadPlatings, PICTURE_DIR, PICTURE_SIZE, picturePaths, SMALL_SIZE } from './library';
import { LOOKS } from './looks';
import { parsePlating } from './plating';

const MOST_BYTES = 20_000_000;

const recipes = loadRecipes();
const platings = loadPlatings();

describe('platings', () => {
  it('cover every recipe and nothing else', () => {
    expect([...platings.keys()].sort()).toEqual(recipes.map(({ id }) => id).sort());
  });

  it('show only foods that are in the recipe', () => {
    const strangers = recipes.flatMap(({ id, ingredients }) =>
      parsePlating(platings.get(id) ?? '')
        .foodIds.filter((shown) => !ingredients.some(({ foodId }) => foodId === shown))
        .map((shown) => `${id}: ${shown}`),
    );
    expect(strangers).toEqual([]);
  });

  it('have looks only for foods in the food table', () => {
    const foodIds = new Set(loadFoods().map(({ id }) => id));
    expect(Object.keys(LOOKS).filter((foodId) => !foodIds.has(foodId))).toEqual([]);
  });

  it.each([
    ['trough | oats', '"trough" is not a known layout'],
    ['soup/bucket | oats', '"bucket" is not a known vessel'],
    ['soup | gravel', '"gravel" is not a known food'],
    ['soup | oats:origami', '"origami" is not a known cut'],
    ['soup | oats@neon', '"neon" is not a known tone'],
    ['soup | oats*many', '"oats*many" is not of the form'],
    ['soup | oats | | | | oats', 'more than four lists'],
    ['soup', 'names no base and no parts'],
  ])('refuse "%s"', (line, message) => {
    expect(() => parsePlating(line)).toThrow(message);
  });
});

describe('drawing', () => {
  const draft = (recipeId: string, line: string): Promise<Buffer> =>
    drawDish(recipeId, line, 48).raw().toBuffer();

  it.each(Object.keys(LAYOUTS))('lays out "%s" the same way each time', async (layout) => {
    const line = [...platings.values()].find((each) => parsePlating(each).layout === layout) ?? '';
    const first = await draft('one', line);
    expect(first.equals(await draft('one', line))).toBe(true);
    expect(first.equals(await draft('another', line))).toBe(false);
  });
});

describe('pictures', () => {
  const files = readdirSync(PICTURE_DIR).map((fileName) => path.join(PICTURE_DIR, fileName));

  it('exist in both sizes for every recipe, with none left over', () => {
    const expected = recipes.flatMap(({ id }) => Object.values(picturePaths(id)));
    expect([...files].sort()).toEqual(expected.sort());
  });

  it('are square WebP files of the stated sizes', async () => {
    for (const file of files) {
      const size = file.endsWith('-small.webp') ? SMALL_SIZE : PICTURE_SIZE;
      const wanted = { format: 'webp', width: size, height: size };
      expect(await sharp(file).metadata(), file).toMatchObject(wanted);
    }
  });

  it('all differ', () => {
    const hashes = files.map((file) =>
      createHash('sha256').update(readFileSync(file)).digest('hex'),
    );
    expect(new Set(hashes).size).toBe(files.length);
  });

  it('fit their budget', () => {
    expect(files.reduce((sum, file) => sum + statSync(file).size, 0)).toBeLessThan(MOST_BYTES);
  });
});

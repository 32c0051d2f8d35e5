import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { ContentByKind, ContentKind, Listed, Recipe } from '#domain';
import { type ApiMember, createMember } from '../tools/testing/apiMember';
import { button, expect, screenOf } from './testing/fixtures';
import { cameraPhoto } from './testing/photos';
import { line, makeList } from './testing/shoppingList';
import { bringToFront, field, pick, publish, test, upload } from './testing/staff';

/** What the server offers the member. */
async function offered<Kind extends ContentKind>(
  member: ApiMember,
  kind: Kind,
): Promise<ContentByKind[Kind][]> {
  const { items } = await member.call<{ items: Listed<ContentByKind[Kind]>[] }>('GET', `/${kind}`);
  return items.filter(({ withdrawn }) => !withdrawn);
}

async function chooseAction(page: Page, name: string): Promise<void> {
  await button(page, 'More actions').click();
  await button(page, new RegExp(`^${name}`)).click();
}

async function writeSesameFood(page: Page, name: string): Promise<void> {
  await button(page, 'Add ingredient').click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill(name);
  await button(page, /to the food table$/).click();
  const figures = {
    Calories: '500',
    Protein: '12',
    Carbs: '55',
    Fat: '25,5',
    Fibre: '4',
    Sodium: '20',
  };
  for (const [label, value] of Object.entries(figures)) await field(page, label).fill(value);
  await page.getByRole('radio', { name: 'Vegan' }).click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await publish(page);
}

test('staff publish a recipe and a meal week, which reach a member’s shopping list', async ({
  page,
  server,
  joinAsCoach,
  openElsewhere,
}) => {
  const phone = await openElsewhere(await createMember(server), '/shopping');
  await expect(screenOf(phone)).toContainText('No list for this week yet');

  await joinAsCoach('/staff');
  await button(page, /^Recipes/).click();
  await button(page, 'New recipe').click();
  await field(page, 'Title').fill('Halva shake');
  await upload(page, 'Upload a picture', 'shake.jpg', await cameraPhoto());
  await page.getByRole('radio', { name: 'Snack' }).click();
  await pick(page, 'Add ingredient', 'banana', 'bananas');
  await expect(field(page, 'Amount of banana')).toBeFocused();
  await page.keyboard.type('2');
  await pick(page, 'Add ingredient', 'milk');
  await field(page, 'Amount of milk').fill('1 1/2');
  await expect(screenOf(page)).toContainText('Contains milk');
  await expect(page.getByRole('group', { name: /^Calories.*197/ })).toBeVisible();
  await writeSesameFood(page, 'Halva');
  await expect(screenOf(page)).toContainText('Contains sesame');
  await button(page, 'Publish').click();
  await expect(screenOf(page).getByRole('alert')).toHaveText(/^Enter a number/);
  await expect(field(page, 'Amount of halva')).toBeFocused();
  await page.keyboard.type('40');
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Add at least one step.');
  await button(page, 'Keep editing').click();
  await field(page, 'Method').fill('1. Blend it all.\n2. Pour.');
  await publish(page);

  await button(page, 'Back').click();
  await button(page, /^Meal weeks/).click();
  await button(page, 'New meal week').click();
  await button(page, 'Earlier week').click();
  await button(page, /^Start from/).click();
  await field(page, 'Title').fill('Shake week');
  // Sunday is on this week's list whichever day the test runs.
  await pick(page, /^Sunday snack/, 'Halva shake');
  await button(page, 'Publish').click();
  await expect(page.getByText(/^This changes this week’s meals/)).toBeVisible();
  await button(page, 'Publish').last().click();
  await expect(button(page, /^Shake week.*Published$/)).toBeVisible();

  const arrived = phone.waitForResponse((reply) => reply.url().endsWith('/api/meal-plans'));
  await bringToFront(phone);
  await arrived;
  await expect(screenOf(phone)).toContainText('Shake week');
  await makeList(phone);
  await expect(line(phone, 'halva 40 g')).toBeVisible();
  await button(phone, 'Meals that need halva').click();
  await button(phone, /^Halva shake/).click();
  await expect(screenOf(phone)).toContainText('Blend it all.');
});

test('an edit outlives a reload, and reaches no member as a draft', async ({
  page,
  server,
  joinAsCoach,
}) => {
  const member = await createMember(server);
  const titles = async (): Promise<string[]> =>
    (await offered(member, 'recipes')).map(({ title }) => title);
  await joinAsCoach('/staff/recipes');
  await field(page, 'Search').fill('clasic porridge');
  await button(page, /^Classic porridge/).click();
  await field(page, 'Title').fill('Secret porridge');
  await field(page, 'Servings').fill('a few');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.reload();
  await expect(field(page, 'Servings')).toHaveValue('a few');
  await field(page, 'Servings').fill('3');

  await page.context().route('**/api/staff/**', (route) => route.abort());
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.context().unrouteAll();
  await button(page, 'Save draft').click();
  await expect(screenOf(page)).toContainText('Unpublished changes');
  expect(await titles()).not.toContain('Secret porridge');

  await chooseAction(page, 'Discard draft');
  await button(page, 'Discard draft').click();
  await expect(field(page, 'Title')).toHaveValue('Classic porridge');
  await chooseAction(page, 'Duplicate');
  await expect(field(page, 'Title')).toHaveValue('Classic porridge copy');
  await button(page, 'Save draft').click();
  await expect(screenOf(page)).toContainText('Recipe · Draft');
  expect(await titles()).not.toContain('Classic porridge copy');
  await publish(page);
  expect(await titles()).toContain('Classic porridge copy');

  await button(page, /^Classic porridge copy/).click();
  await chooseAction(page, 'Withdraw');
  await button(page, 'Withdraw').click();
  await expect(screenOf(page)).toContainText('Recipe · Withdrawn');
  expect(await titles()).not.toContain('Classic porridge copy');

  await field(page, 'Title').fill('Second thoughts');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Classic porridge copy.*Withdrawn$/)).toBeVisible();
});

test('two coaches edit one recipe, and neither loses a change', async ({ page, joinAsCoach }) => {
  const coach = await joinAsCoach('/staff/recipes/chicken-tikka-masala');
  const stored = async (): Promise<Recipe | undefined> =>
    (await offered(coach, 'recipes')).find(({ id }) => id === 'chicken-tikka-masala');
  await field(page, 'Title').fill('Friday tikka');
  const theirs = { ...(await stored()), summary: 'Written elsewhere.' };
  await coach.call('PUT', '/staff/content/recipes/chicken-tikka-masala', theirs);

  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('They changed: summary.');
  await page.reload();
  await button(page, 'Save draft').click();
  await button(page, 'Add their changes to mine').click();
  await publish(page);
  expect(await stored()).toMatchObject({ title: 'Friday tikka', summary: theirs.summary });
});

test('staff publish an exercise with its media, and a workout that uses it', async ({
  page,
  server,
  joinAsCoach,
  openElsewhere,
}) => {
  const starter = (key: string): Promise<Buffer> => readFile(`content/media/${key}`);
  await joinAsCoach('/staff/exercises');
  await button(page, 'New exercise').click();
  await field(page, 'Name').fill('Doorway squat');
  await field(page, 'Form tips').fill('Hold the frame.\nSit back.\nBreathe out.\nKeep heels down.');
  await upload(page, 'Upload a video', 'clip.mp4', Buffer.from('not a video'));
  await expect(screenOf(page).getByRole('alert')).toContainText('MP4');
  await upload(
    page,
    'Upload a video',
    'clip.mp4',
    await starter('demos/dumbbell-goblet-squat.mp4'),
  );
  await upload(page, 'Upload a poster', 'still.jpg', await cameraPhoto());
  await upload(page, 'Upload a recording', 'cue.mp3', await starter('cues/common/start.mp3'));
  await expect(button(page, /^Replace/)).toHaveCount(3);
  await page.getByRole('group', { name: 'Main muscles' }).getByText('Quads').click();
  await publish(page);

  await page.goto('/staff/workouts');
  await button(page, 'New workout').click();
  await field(page, 'Title').fill('Doorway legs');
  await pick(page, 'Add a main exercise', 'Doorway squat');
  await field(page, 'Sets').fill('4');
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Add a warm-up block');
  await button(page, 'Keep editing').click();
  for (const part of ['warm-up', 'cool-down']) {
    await button(page, `Add a ${part} exercise`).click();
    await button(page.getByRole('dialog'), /No equipment$/)
      .first()
      .click();
  }
  await publish(page);

  const member = await createMember(server);
  const workout = (await offered(member, 'workouts')).find(({ title }) => title === 'Doorway legs');
  expect(workout?.blocks.map(({ kind, sets }) => `${kind} ${sets}`)).toEqual([
    'warmup 1',
    'main 4',
    'cooldown 1',
  ]);
  const exercise = (await offered(member, 'exercises')).find(
    ({ name }) => name === 'Doorway squat',
  );
  expect(exercise).toMatchObject({
    videoKey: expect.stringMatching(/^demos\//),
    posterKey: expect.stringMatching(/^posters\//),
    audioCueKey: expect.stringMatching(/^cues\//),
  });
  const phone = await openElsewhere(member, `/workouts/${workout?.id}`);
  await expect(screenOf(phone)).toContainText('Doorway squat');
});

test('a third plan asks which plan it replaces', async ({ page, joinAsCoach }) => {
  const coach = await joinAsCoach('/staff/plans');
  const [kept, replaced] = await offered(coach, 'plans');
  const workout = (await offered(coach, 'workouts')).find(({ planOnly }) => !planOnly);
  await button(page, 'New plan').click();
  await field(page, 'Title').fill('Two gentle weeks');
  await button(page, 'Publish').click();
  await button(page, `Replace “${replaced?.title}”`).click();
  await expect(page.getByRole('dialog')).toContainText('The first day must be a workout.');
  await button(page, 'Keep editing').click();
  expect(await offered(coach, 'plans')).toEqual([kept, replaced]);

  await pick(page, /^Day 1/, workout?.title ?? '');
  await button(page, 'Add a week like the last').click();
  await button(page, 'Publish').click();
  await button(page, `Replace “${replaced?.title}”`).click();
  await expect(button(page, new RegExp(`^${replaced?.title}.*Withdrawn$`))).toBeVisible();
  expect(await offered(coach, 'plans')).toMatchObject([
    { id: kept?.id },
    { title: 'Two gentle weeks', weeks: 2 },
  ]);
});

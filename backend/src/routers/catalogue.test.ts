import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  CONTENT_KINDS,
  fillTeaser,
  type ContentKind,
  type Exercise,
  type Listed,
  type Plan,
  type Recipe,
  type SentItem,
  type StaffEntry,
  type Workout,
} from '#domain';
import { readInstallation } from '../db/installation';
import type { ServedLists } from '../services/catalogue';
import type { TestClient, TestReply } from '../testing/client';
import { itemsAt, MP4_BYTES, mustExist, upload } from '../testing/samples';
import { realContent, serverForFile } from '../testing/testServer';

const server = serverForFile();
const starter = realContent();

async function findItem<Item extends { id: string }>(
  client: TestClient,
  list: string,
  id: string,
): Promise<Listed<Item> | undefined> {
  return (await itemsAt<Listed<Item>>(client, `/${list}`)).find((item) => item.id === id);
}

async function publish<Item extends { id: string }>(
  kind: ContentKind,
  item: Item,
  options?: object,
): Promise<TestReply<StaffEntry<Item>>> {
  const coach = await server.coach();
  await coach.put(`/staff/content/${kind}/${item.id}`, item);
  return coach.post(`/staff/content/${kind}/${item.id}/publish`, options);
}

describe('the catalogue', () => {
  it('gives a subscriber all of the starter content', async () => {
    const member = await server.subscriber();
    for (const kind of CONTENT_KINDS)
      expect(await itemsAt(member, `/${kind}`)).toMatchObject(starter[kind]);
  });

  it('opens week 1 and ten recipes in preview, and sends the rest as teasers', async () => {
    const member = await server.signIn();
    const recipes = await itemsAt<SentItem<'recipes'>>(member, '/recipes');
    const locked = recipes.filter((recipe) => recipe.locked);
    expect(recipes.length - locked.length).toBe(10);
    expect(locked.some((recipe) => 'steps' in recipe || 'ingredients' in recipe)).toBe(false);
    expect(fillTeaser('recipes', mustExist(locked[0]))).toMatchObject({
      steps: [],
      ingredients: [],
    });

    expect(await itemsAt(member, '/plans')).toEqual(starter.plans);
    const days = starter.plans.flatMap((plan) => plan.days);
    const firstWeekIds = days.filter(({ week }) => week === 1).map(({ workoutId }) => workoutId);
    for (const workout of await itemsAt<SentItem<'workouts'>>(member, '/workouts')) {
      expect('blocks' in workout).toBe(firstWeekIds.includes(workout.id));
    }
  });

  it("keeps a locked exercise's tips and media back, and plays an open one's", async () => {
    const member = await server.signIn();
    const exercises = await itemsAt<Listed<Exercise>>(member, '/exercises');
    const locked = mustExist(exercises.find((exercise) => exercise.locked));
    for (const field of ['formTips', 'videoKey', 'audioCueKey'])
      expect(locked).not.toHaveProperty(field);
    for (const key of [`demos/${locked.id}.mp4`, `cues/${locked.id}.mp3`]) {
      expect((await member.get(`/media/${key}`)).error?.code).toBe('subscriptionRequired');
    }
    const open = mustExist(exercises.find((exercise) => !exercise.locked));
    const videoKey = await upload(await server.coach(), 'demo', MP4_BYTES);
    expect((await member.get(`/media/${videoKey}`)).status).toBe(403);
    await publish('exercises', { ...open, videoKey });
    expect((await member.get(`/media/${videoKey}`)).bytes).toEqual(MP4_BYTES);
  });

  it('answers 304 until the content or the access changes, in each encoding', async () => {
    const member = await server.signIn();
    const first = await member.get('/recipes', { 'accept-encoding': 'identity' });
    for (const [accepted, used] of [
      ['gzip, br', 'br'],
      ['gzip, br;q=0', 'gzip'],
    ] as const) {
      const { headers, bytes } = await member.get('/recipes', { 'accept-encoding': accepted });
      expect([headers.get('content-encoding'), bytes.equals(first.bytes)]).toEqual([used, true]);
    }
    const cached = { 'if-none-match': first.headers.get('etag') ?? '' };
    expect((await member.get('/recipes', cached)).status).toBe(304);
    await member.post('/billing/local/purchase', { product: 'monthly' });
    expect((await member.get('/recipes', cached)).status).toBe(200);
  });
});

describe('staff content', () => {
  it('keeps a draft from members, and serves it from every server once published', async () => {
    const [member, coach] = [await server.subscriber(), await server.coach()];
    const second = await server.startAnother();
    onTestFinished(() => second.close());
    const recipe = mustExist(starter.recipes[0]);
    const title = async (): Promise<unknown> =>
      (await findItem<Recipe>(second.clientFor(member.token), 'recipes', recipe.id))?.title;
    const route = `/staff/content/recipes/${recipe.id}`;

    const saved = await coach.put(route, { ...recipe, title: 'Renamed', kcal: 1, allergens: [] });
    expect(saved.body).toMatchObject({ draft: { ...recipe, title: 'Renamed', status: 'draft' } });
    expect(await title()).toBe(recipe.title);
    await coach.post(`${route}/publish`);
    expect(await title()).toBe('Renamed');
  });

  it('refuses to save, publish or discard over a change that the caller has not seen', async () => {
    const coach = await server.coach();
    const recipe = mustExist(starter.recipes[1]);
    const route = `/staff/content/recipes/${recipe.id}`;
    const save = (title: string, query: string): Promise<TestReply<StaffEntry<Recipe>>> =>
      coach.put(route + query, { ...recipe, title });
    const stale = `?seen=${(await save('Opened by both', '')).body.updatedAt}`;

    expect((await save('First', stale)).status).toBe(200);
    const retried = await save('First', stale);
    expect(retried.status).toBe(200);
    for (const { status, error } of [
      await save('Second', stale),
      await coach.post(`${route}/publish${stale}`),
      await coach.delete(`${route}/draft${stale}`),
    ]) {
      expect([status, error?.code]).toEqual([409, 'editedElsewhere']);
    }
    const published = await coach.post(`${route}/publish?seen=${retried.body.updatedAt}`);
    expect(published.body).toMatchObject({ published: { title: 'First' } });
  });

  it('refuses to publish unfinished work, names each problem and keeps the draft', async () => {
    const coach = await server.coach();
    const draft = { ...mustExist(starter.recipes[0]), id: 'unfinished', steps: [] };
    const { status, error } = await publish('recipes', { ...draft, imageKey: 'dishes/none.webp' });
    expect([status, error?.message]).toEqual([
      422,
      'Add at least one step.\nUpload the dish file again.',
    ]);
    expect(await findItem(coach, 'recipes', draft.id)).toBeUndefined();
    expect(await findItem(coach, 'staff/content/recipes', draft.id)).toBeDefined();
    await coach.delete(`/staff/content/recipes/${draft.id}/draft`);
    expect((await coach.post(`/staff/content/recipes/${draft.id}/publish`)).status).toBe(404);

    const ingredients = [{ foodId: 'moon-cheese', qty: 1 }];
    const unknown = await coach.put(`/staff/content/recipes/${draft.id}`, {
      ...draft,
      ingredients,
    });
    expect(unknown.error?.fields).toEqual({ ingredients: 'unknownFood' });
  });

  it("carries a food's new allergen into its recipes", async () => {
    const recipe = mustExist(
      starter.recipes.find(({ allergens }) => !allergens.includes('sesame')),
    );
    const food = mustExist(starter.foods.find(({ id }) => id === recipe.ingredients[0]?.foodId));
    await publish('foods', { ...food, allergens: [...food.allergens, 'sesame'] });
    const served = await findItem<Recipe>(await server.signIn(), 'recipes', recipe.id);
    expect(served?.allergens).toContain('sesame');
    const coach = await server.coach();
    const entry = await findItem<StaffEntry<Recipe>>(coach, 'staff/content/recipes', recipe.id);
    expect(entry?.published?.allergens).toContain('sesame');
  });

  it('rebuilds only the lists that a publish changes', async () => {
    const { db, catalogue } = server.context;
    const held = async (): Promise<ServedLists[]> => {
      const { contentVersion } = await readInstallation(db);
      return Promise.all(CONTENT_KINDS.map((kind) => catalogue.lists(kind, contentVersion)));
    };
    const rebuiltBy = async (kind: ContentKind): Promise<ContentKind[]> => {
      const before = await held();
      expect((await publish(kind, mustExist<{ id: string }>(starter[kind][2]))).status).toBe(200);
      const after = await held();
      return CONTENT_KINDS.filter((_kind, place) => after[place] !== before[place]).sort();
    };
    expect(await rebuiltBy('recipes')).toEqual(['recipes']);
    expect(await rebuiltBy('foods')).toEqual(['foods', 'recipes']);
    expect(await rebuiltBy('meal-plans')).toEqual(['meal-plans']);
    expect(await rebuiltBy('workouts')).toEqual(['exercises', 'plans', 'workouts']);
  });

  it('lists entries in order, and answers 304 until a draft or a food changes', async () => {
    const coach = await server.coach();
    const route = '/staff/content/recipes';
    const [recipe, food] = [mustExist(starter.recipes[3]), mustExist(starter.foods[3])];
    const statusAfter = async (change: () => Promise<unknown>): Promise<number> => {
      const etag = (await coach.get(route)).headers.get('etag') ?? '';
      await change();
      return (await coach.get(route, { 'if-none-match': etag })).status;
    };
    expect(await itemsAt(coach, route)).toMatchObject(starter.recipes.map(({ id }) => ({ id })));
    expect(await statusAfter(() => publish('workouts', mustExist(starter.workouts[2])))).toBe(304);
    expect(await statusAfter(() => coach.put(`${route}/${recipe.id}`, recipe))).toBe(200);
    expect(await statusAfter(() => coach.delete(`${route}/${recipe.id}/draft`))).toBe(200);
    expect(await statusAfter(() => publish('foods', food))).toBe(200);
  });

  it('serves each of two edits that a script publishes within a millisecond', async () => {
    const [recipe, member] = [mustExist(starter.recipes[4]), await server.signIn()];
    const clock = vi.spyOn(server.context, 'now').mockReturnValue(server.context.now());
    onTestFinished(() => clock.mockRestore());
    for (const title of ['First', 'Second']) {
      await publish('recipes', { ...recipe, title });
      expect((await findItem<Recipe>(member, 'recipes', recipe.id))?.title).toBe(title);
    }
  });

  it.each(['exercises', 'foods'] as const)('refuses a twin among the %s', async (kind) => {
    const twin = { ...mustExist<{ id: string }>(starter[kind][0]), id: 'twin' };
    expect((await publish(kind, twin)).error?.message).toContain('already');
  });

  it('publishes a dated meal week', async () => {
    const week = { ...mustExist(starter['meal-plans'][0]), id: 'new-year', rotation: null };
    await publish('meal-plans', { ...week, weekStart: '2027-01-04' });
    const served = await findItem(await server.signIn(), 'meal-plans', week.id);
    expect(served).toMatchObject({ weekStart: '2027-01-04', status: 'published' });
  });

  it('keeps exactly two plans published', async () => {
    const coach = await server.coach();
    const old = mustExist(starter.plans[0]);
    const offered = async (): Promise<string[]> =>
      (await itemsAt<Listed<Plan>>(coach, '/plans')).flatMap((plan) =>
        plan.withdrawn ? [] : plan.id,
      );
    const before = await offered();
    const third = { ...old, id: 'third' };

    expect((await publish('plans', third)).error?.code).toBe('notPublishable');
    expect((await publish('plans', { ...third, days: [] }, { replaces: old.id })).status).toBe(422);
    expect((await coach.post(`/staff/content/plans/${old.id}/withdraw`)).status).toBe(409);
    expect(await offered()).toEqual(before);
    const unlike = { ...mustExist(starter.plans[1]), id: third.id };
    expect((await publish('plans', unlike, { replaces: old.id })).status).toBe(200);
    expect(await offered()).toEqual([before[1], 'third']);
    const firstId = mustExist(old.days[0]?.workoutId ?? undefined);
    expect(await findItem(await server.signIn(), 'workouts', firstId)).toHaveProperty('blocks');
  });

  it('keeps the rest days of a published plan, from which streaks are counted', async () => {
    const plan = mustExist(starter.plans[1]);
    const workoutId = mustExist(plan.days[0]?.workoutId ?? undefined);
    const days = plan.days.map((day) =>
      day.week === 1 && day.day === 2 ? { ...day, isRest: false, workoutId } : day,
    );
    expect((await publish('plans', { ...plan, days })).error?.message).toContain('its rest days');
    expect(await findItem(await server.coach(), 'plans', plan.id)).toEqual(plan);
    expect((await publish('plans', { ...plan, title: 'Renamed' })).status).toBe(200);
  });

  it('leaves a withdrawn open recipe readable in preview, and opens another', async () => {
    const [member, coach] = [await server.signIn(), await server.coach()];
    await coach.post('/staff/content/recipes/classic-porridge/withdraw');
    const open = (await itemsAt<Listed<Recipe>>(member, '/recipes')).filter(
      ({ locked }) => !locked,
    );
    expect(open.filter(({ withdrawn }) => !withdrawn)).toHaveLength(10);
    expect(open.find(({ withdrawn }) => withdrawn)?.id).toBe('classic-porridge');
  });

  it('keeps a withdrawn item readable, and offers it again on publishing', async () => {
    const coach = await server.coach();
    const workout = mustExist(starter.workouts.find(({ planOnly }) => !planOnly));
    await coach.post(`/staff/content/workouts/${workout.id}/withdraw`);
    expect(await findItem(coach, 'workouts', workout.id)).toEqual({ ...workout, withdrawn: true });
    await coach.post(`/staff/content/workouts/${workout.id}/publish`);
    expect(await findItem(coach, 'workouts', workout.id)).toEqual(workout);
  });
});

describe('seeding', () => {
  it('writes nothing when the starter content is unchanged', async () => {
    const before = await readInstallation(server.context.db);
    await server.start();
    expect(await readInstallation(server.context.db)).toEqual(before);
  });

  it("brings a release's changes and additions, and overwrites no staff edit", async () => {
    const last = starter.workouts.slice(-3);
    const [edited, withdrawn, untouched] = [
      mustExist(last[0]),
      mustExist(last[1]),
      mustExist(last[2]),
    ];
    const coach = await server.coach();
    await publish('workouts', { ...edited, title: 'By staff' });
    await coach.post(`/staff/content/workouts/${withdrawn.id}/withdraw`);

    const renamed = starter.workouts.map((workout) => ({ ...workout, title: 'Next release' }));
    await server.start({
      starter: { ...starter, workouts: [...renamed, { ...edited, id: 'added' }] },
    });
    const served = (id: string): Promise<Listed<Workout> | undefined> =>
      findItem(coach, 'workouts', id);
    expect((await served(edited.id))?.title).toBe('By staff');
    expect((await served(withdrawn.id))?.withdrawn).toBe(true);
    expect((await served(untouched.id))?.title).toBe('Next release');
    expect(await served('added')).toBeDefined();
  });
});

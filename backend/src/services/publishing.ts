import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  changesSchedule,
  mealPublishProblems,
  mediaKindOf,
  PUBLISHED_PLAN_COUNT,
  trainingPublishProblems,
  type ContentByKind,
  type ContentKind,
  type MediaKind,
  type StaffEntry,
} from '#domain';
import { bumpContentVersion } from '../db/installation';
import type { ContentRow, Queries } from '../db/schema';
import { ApiError, editedElsewhere, refusedField } from '../errors';
import { STARTER_MEDIA_DIR } from '../starterContent';
import { readPublished, type ContentLists } from './contentRows';
import type { Context } from './context';
import { readEntry, timeOfChange, withStatus, type ContentItem } from './drafts';
import { isStoredUpload, UPLOAD_KEY } from './uploads';

const CHECKS: {
  [Kind in ContentKind]: (item: ContentByKind[Kind], live: ContentLists) => string[];
} = {
  exercises: (item, live) => trainingPublishProblems('exercises', item, live),
  workouts: (item, live) => trainingPublishProblems('workouts', item, live),
  plans: (item, live) => trainingPublishProblems('plans', item, live),
  foods: (item, live) => mealPublishProblems('foods', item, live),
  recipes: (item, live) => mealPublishProblems('recipes', item, live),
  'meal-plans': (item, live) => mealPublishProblems('meal-plans', item, live),
};

/** The kinds that each check looks at. It is given no others, as reading them all takes long. */
const CHECKED_AGAINST: Record<ContentKind, ContentKind[]> = {
  exercises: ['exercises'],
  workouts: ['exercises'],
  plans: ['plans', 'workouts'],
  foods: ['foods'],
  recipes: ['foods'],
  'meal-plans': ['meal-plans', 'recipes'],
};

async function readOffered(db: Queries, kind: ContentKind): Promise<ContentItem[]> {
  return (await readPublished(db, kind)).filter((item) => !item.withdrawn);
}

async function contentProblems<Kind extends ContentKind>(
  db: Queries,
  kind: Kind,
  item: ContentByKind[Kind],
): Promise<string[]> {
  const live: Partial<Record<ContentKind, ContentItem[]>> = {};
  for (const other of CHECKED_AGAINST[kind]) live[other] = await readOffered(db, other);
  return CHECKS[kind](item, live as ContentLists);
}

/** A replaced plan is held to this too, since members may still be following it. */
function scheduleProblems(item: ContentItem, earlier: ContentItem | null): string[] {
  return earlier && 'days' in earlier && 'days' in item && changesSchedule(earlier, item)
    ? [
        'A published plan keeps its rest days and its length, because members’ places and streaks are counted from them. Duplicate it, and publish the copy in its place.',
      ]
    : [];
}

function mediaOf(item: ContentItem | null): Partial<Record<MediaKind, string | null>> {
  if (item && 'imageKey' in item) return { dish: item.imageKey };
  if (!item || !('videoKey' in item)) return {};
  return { demo: item.videoKey, poster: item.posterKey, cue: item.audioCueKey };
}

async function mediaProblems(
  db: Queries,
  item: ContentItem,
  earlier: ContentItem | null,
): Promise<string[]> {
  const problems: string[] = [];
  const earlierKeys = Object.values(mediaOf(earlier));
  for (const [kind, key] of Object.entries(mediaOf(item))) {
    if (!key || earlierKeys.includes(key)) continue;
    const exists = UPLOAD_KEY.test(key)
      ? await isStoredUpload(db, key)
      : existsSync(path.join(STARTER_MEDIA_DIR, key));
    if (!exists || mediaKindOf(key) !== kind) problems.push(`Upload the ${kind} file again.`);
  }
  return problems;
}

/** Once staff have changed an item, no later release of the starter content overwrites it. */
async function applyStaffChange(
  db: Queries,
  { kind, id, ...change }: Pick<ContentRow, 'kind' | 'id' | 'updatedAt'> & Partial<ContentRow>,
): Promise<void> {
  await db
    .updateTable('content')
    .set({ ...change, starterHash: null })
    .where('kind', '=', kind)
    .where('id', '=', id)
    .execute();
}

async function retirePlan(
  db: Queries,
  id: string,
  successorId: string,
  now: number,
): Promise<void> {
  const plans = await readOffered(db, 'plans');
  const isLive = (planId: string): boolean => plans.some((plan) => plan.id === planId);
  // A plan that is already offered only updates itself, which also makes a retry harmless.
  if (isLive(successorId)) return;
  if (!isLive(id)) {
    throw refusedField('replaces', 'unknownPlan', 'The plan to replace is not a published one.');
  }
  await applyStaffChange(db, { kind: 'plans', id, withdrawn: 1, updatedAt: now });
}

/** Publishes the draft, or offers a withdrawn item again. A refusal changes nothing. */
export function publishItem(
  context: Context,
  kind: ContentKind,
  id: string,
  { replaces, seen }: { replaces?: string; seen?: string },
): Promise<StaffEntry<ContentItem>> {
  return context.db.transaction().execute(async (transaction) => {
    await bumpContentVersion(transaction);
    const entry = await readEntry(transaction, kind, id);
    const latest = entry.draft ?? (entry.withdrawn ? entry.published : null);
    if (!latest) return entry;
    if (seen && Date.parse(seen) !== Date.parse(entry.updatedAt)) throw editedElsewhere();
    const item = withStatus(latest, 'published');
    const updatedAt = timeOfChange(context, entry.updatedAt);
    if (kind === 'plans' && replaces) await retirePlan(transaction, replaces, id, updatedAt);

    const problems = [
      ...(await contentProblems(transaction, kind, item)),
      ...scheduleProblems(item, entry.published),
      ...(await mediaProblems(transaction, item, entry.published)),
    ];
    if (problems.length > 0) throw new ApiError(422, 'notPublishable', problems.join('\n'));
    const copy = { published: JSON.stringify(item), draft: null, withdrawn: 0 } as const;
    await applyStaffChange(transaction, { kind, id, updatedAt, ...copy });
    return readEntry(transaction, kind, id);
  });
}

/** The item is offered nowhere, and stays readable in the logs and plans that use it. */
export function withdrawItem(
  context: Context,
  kind: ContentKind,
  id: string,
): Promise<StaffEntry<ContentItem>> {
  return context.db.transaction().execute(async (transaction) => {
    await bumpContentVersion(transaction);
    const entry = await readEntry(transaction, kind, id);
    if (!entry.published || entry.withdrawn) return entry;
    if (kind === 'plans') {
      const message = `Members always have ${PUBLISHED_PLAN_COUNT} plans. Publish another in its place.`;
      throw new ApiError(409, 'planNeeded', message);
    }
    const updatedAt = timeOfChange(context, entry.updatedAt);
    await applyStaffChange(transaction, { kind, id, withdrawn: 1, updatedAt });
    return readEntry(transaction, kind, id);
  });
}

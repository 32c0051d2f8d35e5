import { DAY_MS } from '#domain';
import type { Queries } from '../db/schema';
import { revokeAppleSignIns } from './appleSignIn';
import type { Context } from './context';
import { MEMBER_MEDIA_KINDS, removeDiscarded, UPLOAD_KEY } from './uploads';

const INTERVAL_MS = 60 * 60_000;
// Long, because a phone may upload a photo and then stay offline before it sends the entry.
const UNUSED_UPLOAD_MS = 30 * DAY_MS;

async function deleteExpired(db: Queries, now: number): Promise<void> {
  await db.deleteFrom('authTokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('appleNonces').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('signInCodes')
    .where('windowEndsAt', '<=', now)
    .where('expiresAt', '<=', now)
    .execute();
}

async function discardUnusedPhotos(db: Queries, before: number): Promise<void> {
  await db
    .updateTable('uploads')
    .set({ state: 'discarded' })
    .where('kind', 'in', MEMBER_MEDIA_KINDS)
    .where('createdAt', '<', before)
    .where(({ and, not, exists, selectFrom }) => {
      const uses = [
        selectFrom('records')
          .select('id')
          .whereRef('photoKey', '=', 'uploads.key')
          .whereRef('userId', '=', 'uploads.ownerId'),
        selectFrom('posts').select('id').whereRef('photoKey', '=', 'uploads.key'),
        selectFrom('supportMessages').select('id').whereRef('imageKey', '=', 'uploads.key'),
      ];
      return and(uses.map((use) => not(exists(use))));
    })
    .execute();
}

async function discardUnusedContentMedia(db: Queries, before: number): Promise<void> {
  const old = await db
    .selectFrom('uploads')
    .select('key')
    .where('kind', 'not in', MEMBER_MEDIA_KINDS)
    .where('createdAt', '<', before)
    .execute();
  if (old.length === 0) return;
  const items = await db.selectFrom('content').select(['published', 'draft']).execute();
  const anyKey = new RegExp(UPLOAD_KEY, 'g');
  const used = new Set(items.flatMap((item) => `${item.published}${item.draft}`.match(anyKey)));
  for (const { key } of old.filter((upload) => !used.has(upload.key))) {
    await db.updateTable('uploads').set({ state: 'discarded' }).where('key', '=', key).execute();
  }
}

/** Every step can be repeated, so any number of servers may run it at once. */
export async function cleanUp(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  await deleteExpired(db, now);
  await discardUnusedPhotos(db, now - UNUSED_UPLOAD_MS);
  await discardUnusedContentMedia(db, now - UNUSED_UPLOAD_MS);
  const discarded = await db
    .selectFrom('uploads')
    .select('key')
    .where('state', '=', 'discarded')
    .execute();
  const keys = discarded.map(({ key }) => key);
  await removeDiscarded(context, keys);
  await revokeAppleSignIns(context);
  await context.scrub();
}

/** Runs now and every hour. The returned function stops it, and waits for a run under way. */
export function scheduleCleanUp(context: Context): () => Promise<void> {
  let running = Promise.resolve();
  const run = (): void => {
    running = running
      .then(() => cleanUp(context))
      .catch((error: unknown) => context.warn(error, 'The clean-up failed and will run again'));
  };
  const timer = setInterval(run, INTERVAL_MS).unref();
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}

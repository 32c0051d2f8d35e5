import { fullImageKey, hasFullAccess, mediaKindOf, type MediaKind } from '#domain';
import { notFound, subscriptionRequired } from '../errors';
import type { Context } from './context';
import type { Caller } from './tokens';
import { MEMBER_MEDIA_KINDS } from './uploads';

async function isShownTo(
  { db }: Context,
  { user }: Caller,
  kind: MediaKind,
  key: string,
): Promise<boolean> {
  if (kind === 'progress') return false;
  if (user.role === 'staff') return true;
  const showing =
    kind === 'post'
      ? db
          .selectFrom('posts')
          .select('id')
          .where('photoKey', '=', key)
          .where('status', '!=', 'hidden')
      : db
          .selectFrom('supportMessages')
          .select('id')
          .where('imageKey', '=', key)
          .where('threadUserId', '=', user.id);
  return (await showing.executeTakeFirst()) !== undefined;
}

/** For a key that isn't public. Someone else's photo is refused as if it did not exist. */
export async function assertMayRead(context: Context, caller: Caller, key: string): Promise<void> {
  const kind = mediaKindOf(key);
  if (!kind) throw notFound('file');
  if (!MEMBER_MEDIA_KINDS.includes(kind)) {
    if (hasFullAccess(caller, context.now())) return;
    const openMediaKeys = await context.catalogue.openMediaKeys(caller.contentVersion);
    if (!openMediaKeys.has(key)) throw subscriptionRequired();
    return;
  }
  const upload = await context.db
    .selectFrom('uploads')
    .select(['key', 'ownerId'])
    .where('key', '=', fullImageKey(key))
    .where('state', '=', 'stored')
    .executeTakeFirst();
  if (upload?.ownerId === caller.user.id) return;
  if (!upload || !(await isShownTo(context, caller, kind, upload.key))) throw notFound('file');
}

import { Readable } from 'node:stream';
import type { Queries, UploadRow } from '../db/schema';
import type { Context } from './context';
import { exportMember } from './dataExport';
import type { Caller } from './tokens';
import { MEMBER_MEDIA_KINDS } from './uploads';
import { zipStream, type ZipEntry } from './zipStream';

/** The member's own photos, and those that staff sent them. */
function photosOf(db: Queries, userId: string): Promise<Pick<UploadRow, 'key' | 'createdAt'>[]> {
  const stored = db
    .selectFrom('uploads')
    .select(['key', 'createdAt'])
    .where('kind', 'in', MEMBER_MEDIA_KINDS)
    .where('state', '=', 'stored');
  const inThread = db
    .selectFrom('supportMessages')
    .select('imageKey')
    .where('threadUserId', '=', userId);
  return stored
    .where('ownerId', '=', userId)
    .union(stored.where('key', 'in', inThread))
    .execute();
}

/** Photos come first, so a media store that is away gives a refusal before any byte is sent. */
async function* entriesOf(context: Context, caller: Caller): AsyncGenerator<ZipEntry> {
  for (const { key, createdAt } of await photosOf(context.db, caller.user.id)) {
    const bytes = await context.mediaStore.read(key);
    // It may have been deleted since it was listed.
    if (bytes) yield { name: key, modifiedAt: createdAt, content: Readable.from(bytes) };
  }
  const content = await exportMember(context, caller);
  yield { name: 'data.json', modifiedAt: context.now(), content };
}

/** A zip of the member's JSON export, with each photo at the path that its key gives there. */
export function exportArchive(context: Context, caller: Caller): Promise<Readable> {
  return zipStream(entriesOf(context, caller));
}

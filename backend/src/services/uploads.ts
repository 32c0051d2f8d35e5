import { randomUUID } from 'node:crypto';
import {
  hasFullAccess,
  MEDIA_RULES,
  smallImageKey,
  type MediaKind,
  type UploadRequest,
  type UploadTicket,
} from '#domain';
import type { Queries, UploadRow } from '../db/schema';
import { ApiError, forbidden, notFound, refusedField, subscriptionRequired } from '../errors';
import { filesToStore } from '../media/formats';
import type { Context } from './context';
import type { Caller } from './tokens';

/** Uploads are named by a UUID; starter files never are. */
export const UPLOAD_KEY = /[a-z]+\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[a-z0-9]+/;

/** The kinds that belong to a member, rather than to the catalogue. */
export const MEMBER_MEDIA_KINDS: readonly MediaKind[] = ['progress', 'post', 'support'];

export async function requestUpload(
  context: Context,
  caller: Caller,
  { kind, size }: UploadRequest,
): Promise<UploadTicket> {
  const { folder, format, maxBytes, uploader } = MEDIA_RULES[kind];
  if (uploader === 'staff' && caller.user.role !== 'staff') {
    throw forbidden(`Only staff can upload a ${kind}.`);
  }
  if (uploader === 'subscriber' && !hasFullAccess(caller, context.now())) {
    throw subscriptionRequired();
  }
  if (size > maxBytes) {
    const message = `The file is larger than ${maxBytes / 1024 ** 2} MB, the limit for its kind.`;
    throw new ApiError(413, 'tooLarge', message, { fields: { size: `range:1:${maxBytes}` } });
  }
  const key = `${folder}/${randomUUID()}.${format}`;
  const ownerId = caller.user.id;
  await context.db
    .insertInto('uploads')
    .values({ key, ownerId, kind, size, state: 'requested', createdAt: context.now() })
    .execute();
  return { key, uploadUrl: `/api/media/${key}` };
}

function findUpload(db: Queries, key: string): Promise<UploadRow | undefined> {
  return db
    .selectFrom('uploads')
    .selectAll()
    .where('key', '=', key)
    .where('state', '!=', 'discarded')
    .executeTakeFirst();
}

export async function ownUpload({ db }: Context, userId: string, key: string): Promise<UploadRow> {
  const upload = await findUpload(db, key);
  if (upload?.ownerId !== userId) throw notFound('upload');
  return upload;
}

async function removeFiles({ mediaStore }: Context, key: string): Promise<void> {
  for (const name of new Set([key, smallImageKey(key)])) await mediaStore.remove(name);
}

/** A key's bytes never change, so sending them again succeeds and stores nothing. */
export async function storeUpload(
  context: Context,
  { key, kind, state }: UploadRow,
  bytes: Buffer,
): Promise<void> {
  if (state === 'stored') return;
  const files = await filesToStore(key, MEDIA_RULES[kind].format, bytes);
  await Promise.all([...files].map(([name, file]) => context.mediaStore.put(name, file)));
  const { numUpdatedRows } = await context.db
    .updateTable('uploads')
    .set({ state: 'stored' })
    .where('key', '=', key)
    .where('state', '!=', 'discarded')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) return;
  // The account was deleted while the file was on its way.
  await removeFiles(context, key);
  throw notFound('upload');
}

export async function isStoredUpload(db: Queries, key: string): Promise<boolean> {
  return (await findUpload(db, key))?.state === 'stored';
}

/** Attaching a picture shows it to others, so it must be the sender's own and of that kind. */
export async function assertAttachable(
  { db }: Context,
  attachment: { field: string; key: string; kind: MediaKind; ownerId: string },
): Promise<void> {
  const { field, key, kind, ownerId } = attachment;
  const upload = await findUpload(db, key);
  if (upload?.ownerId === ownerId && upload.kind === kind && upload.state === 'stored') return;
  throw refusedField(field, 'unknownUpload', `Upload the picture first, with the kind "${kind}".`);
}

/** Any number of servers may run this at once. What fails waits for the next clean-up. */
export async function removeDiscarded(context: Context, keys: readonly string[]): Promise<void> {
  try {
    for (const key of keys) {
      await removeFiles(context, key);
      await context.db.deleteFrom('uploads').where('key', '=', key).execute();
    }
  } catch (error) {
    context.warn(error, 'Discarded files could not be removed');
  }
}

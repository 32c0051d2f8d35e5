import type * as z from 'zod';
import { type Change, type PullReply, PUSH_BATCH_LIMIT, type PushReply } from '#domain';
import { ApiError } from '../api/apiError';

export interface SyncTransport {
  push(changes: Change[]): Promise<PushReply>;
  pull(cursor: string | undefined): Promise<PullReply>;
}

// Well under the server's limit on a request body.
const PUSH_BATCH_CHARACTERS = 200_000;

/** Removes one request's worth from the front of `changes`. */
export function takeBatch<Item extends Change>(changes: Item[]): Item[] {
  let size = 0;
  const fitting = changes.slice(0, PUSH_BATCH_LIMIT).filter((change, index) => {
    size += JSON.stringify(change).length;
    return index === 0 || size <= PUSH_BATCH_CHARACTERS;
  });
  return changes.splice(0, fitting.length);
}

export function onTheWire({ type, id, stamp, data }: Change): Change {
  return { type, id, stamp, data };
}

/** A proxy or a Wi-Fi sign-in page can answer 200 in the server's place. */
export function checkedReply<Reply>(schema: z.ZodType<Reply>, reply: Reply): Reply {
  if (schema.safeParse(reply).success) return reply;
  throw new ApiError('unavailable', 'The reply did not come from the server.', 502);
}

/** True when a request was refused as malformed or too large, which sending again won't mend. */
export function isAboutContent(failure: unknown): failure is ApiError {
  return failure instanceof ApiError && (failure.status === 400 || failure.status === 413);
}

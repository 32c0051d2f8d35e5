import * as z from 'zod';
import { boundedList } from '../primitives';

export const PUSH_BATCH_LIMIT = 100;
export const PULL_PAGE_LIMIT = 500;
/** A stamp further ahead of the server's clock than this is sent back to be stamped again. */
export const MAX_CLOCK_LEAD_MS = 60_000;

/** `<milliseconds, 15 digits>-<counter, 5 digits>-<device>`: later edits sort later as text. */
export const stampSchema = z.string().regex(/^\d{15}-\d{5}-[a-z0-9]{1,16}$/, 'invalidId');

/** `type` and `data` stay loose here, so that one bad record is refused without its batch. */
export const changeSchema = z.object({
  type: z.string().max(40),
  id: z.string().max(400),
  stamp: stampSchema,
  /** Null deletes the record. */
  data: z.record(z.string(), z.unknown()).nullable(),
});
export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({ changes: boundedList(changeSchema, PUSH_BATCH_LIMIT) });

export const pushReplySchema = z.object({
  serverTime: z.number(),
  /** One for each change, in order. */
  results: z.array(
    z.discriminatedUnion('outcome', [
      /** Stored now, or stored before with this very stamp. */
      z.object({ outcome: z.literal('stored') }),
      /** The server holds a later edit, which it returns. */
      z.object({ outcome: z.literal('superseded'), current: changeSchema }),
      z.object({ outcome: z.literal('clockAhead') }),
      /** `current` is what the server still holds for that record, if anything. */
      z.object({
        outcome: z.literal('rejected'),
        message: z.string(),
        current: changeSchema.nullable(),
      }),
    ]),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;
export type PushResult = PushReply['results'][number];

export const pullQuerySchema = z.object({
  /** Opaque, as the last reply gave it; absent for everything. */
  cursor: z.string().max(80).optional(),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_LIMIT).default(PULL_PAGE_LIMIT),
});

export const pullReplySchema = z.object({
  serverTime: z.number(),
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor predates a restored backup, so the device should send all that it holds again. */
  restarted: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

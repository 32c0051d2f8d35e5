import * as z from 'zod';
import {
  describeIssues,
  isRecordType,
  MAX_CLOCK_LEAD_MS,
  recordSchemas,
  stampTime,
  type Change,
  type PushReply,
  type PushResult,
} from '#domain';
import { rowLimit } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Queries, RecordRow } from '../db/schema';
import { notSignedIn } from '../errors';
import type { Context } from './context';
import type { Caller } from './tokens';

type RecordKey = Pick<RecordRow, 'userId' | 'type' | 'id'>;
type Checked = Pick<RecordRow, 'data' | 'photoKey'> | { problem: string };

// Control characters and half surrogate pairs would not come back from the database as sent.
const STORABLE_ID = /^[^\p{Cc}\p{Cs}]+$/u;

// Compiled, a schema checks a log about ten times as fast.
const COMPILED_SCHEMAS = Object.fromEntries(
  Object.entries(recordSchemas).map(([type, schema]) => [type, z.compile(schema)]),
) as typeof recordSchemas;

/** Also a lock, so a member's changes commit in the order of their sequence numbers. */
const reserveSequences = prepared((db, { userId, count }: { userId: string; count: number }) =>
  db
    .updateTable('users')
    .set((row) => ({ syncCounter: row('syncCounter', '+', count) }))
    .where('id', '=', userId)
    .returning('syncCounter'),
);

const selectRecord = prepared((db, { userId, type, id }: RecordKey) =>
  db
    .selectFrom('records')
    .select(['stamp', 'data'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .where('type', '=', type),
);

const writeRecord = prepared((db, row: RecordRow) =>
  db
    .insertInto('records')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id', 'type']).doUpdateSet((update) => ({
        stamp: update.ref('excluded.stamp'),
        sequence: update.ref('excluded.sequence'),
        photoKey: update.ref('excluded.photoKey'),
        data: update.ref('excluded.data'),
      })),
    ),
);

const selectChanges = prepared((db, page: { userId: string; after: number; limit: number }) =>
  db
    .selectFrom('records')
    .select(['type', 'id', 'stamp', 'sequence', 'data'])
    .where('userId', '=', page.userId)
    .where('sequence', '>', page.after)
    .orderBy('sequence')
    .limit(rowLimit(page.limit)),
);

function check({ type, id, data }: Change): Checked {
  if (!isRecordType(type)) return { problem: 'This server does not know that type of record.' };
  if (!STORABLE_ID.test(id)) return { problem: 'The id is empty or has unprintable characters.' };
  if (data === null) return { data: null, photoKey: null };
  const parsed = COMPILED_SCHEMAS[type].safeParse(data);
  if (!parsed.success) return { problem: describeIssues(parsed.error.issues) };
  const photoKey = 'photoKey' in parsed.data ? parsed.data.photoKey : null;
  return { data: JSON.stringify(parsed.data), photoKey };
}

async function heldChange(db: Queries, key: RecordKey): Promise<Change | null> {
  if (!isRecordType(key.type) || !STORABLE_ID.test(key.id)) return null;
  const [row] = await selectRecord(db, key);
  if (!row) return null;
  const data = row.data === null ? null : (JSON.parse(row.data) as Change['data']);
  return { type: key.type, id: key.id, stamp: row.stamp, data };
}

async function applyChange(
  db: Queries,
  change: Change,
  { userId, sequence, now }: { userId: string; sequence: number; now: number },
): Promise<PushResult> {
  const { type, id, stamp } = change;
  const current = await heldChange(db, { userId, type, id });
  if (current?.stamp === stamp) return { outcome: 'stored' };
  const checked = check(change);
  if ('problem' in checked) return { outcome: 'rejected', message: checked.problem, current };
  if (stampTime(stamp) > now + MAX_CLOCK_LEAD_MS) return { outcome: 'clockAhead' };
  if (current && current.stamp > stamp) return { outcome: 'superseded', current };
  await writeRecord(db, { userId, type, id, stamp, sequence, ...checked });
  return { outcome: 'stored' };
}

export function pushChanges(
  context: Context,
  userId: string,
  changes: readonly Change[],
): Promise<PushReply> {
  return context.commit(async (transaction) => {
    const now = context.now();
    const [reserved] = await reserveSequences(transaction, { userId, count: changes.length });
    if (!reserved) throw notSignedIn();
    let sequence = reserved.syncCounter - changes.length;
    const results: PushResult[] = [];
    for (const change of changes) {
      sequence += 1;
      results.push(await applyChange(transaction, change, { userId, sequence, now }));
    }
    return { serverTime: now, results };
  });
}

/** Null for a cursor from another epoch, or from beyond the member's last change. */
function sequenceOf(cursor: string, { syncEpoch, syncCounter }: Caller): number | null {
  const [, epoch, sequence] = /^(\w+)\.(\d+)$/.exec(cursor) ?? [];
  return epoch === syncEpoch && Number(sequence) <= syncCounter ? Number(sequence) : null;
}

/** A `PullReply` as JSON text. Records are stored as JSON, so they are joined and never parsed. */
export async function pullChanges(
  context: Context,
  caller: Caller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<string> {
  const known = cursor ? sequenceOf(cursor, caller) : 0;
  const after = known ?? 0;
  const rows = await selectChanges(context.db, { userId: caller.user.id, after, limit: limit + 1 });
  const page = rows.slice(0, limit);
  const changes = page.map(
    ({ type, id, stamp, data }) =>
      `{"type":"${type}","id":${JSON.stringify(id)},"stamp":"${stamp}","data":${data}}`,
  );
  const next = `${caller.syncEpoch}.${page.at(-1)?.sequence ?? after}`;
  const state = `"serverTime":${context.now()},"cursor":"${next}","more":${rows.length > limit}`;
  return `{${state},"restarted":${known === null},"changes":[${changes.join(',')}]}`;
}

import { describe, expect, it } from 'vitest';
import type { Change } from '#domain';
import { startNewSyncEpoch } from '../db/installation';
import { pull, push, stampAt, weighIn } from '../testing/samples';
import { NO_CONTENT, serverForFile } from '../testing/testServer';

const server = serverForFile({ starter: NO_CONTENT });

describe('push', () => {
  it('stores a log that arrives twice once', async () => {
    const member = await server.signIn();
    const times = { date: '2027-01-04', completedAt: '2027-01-04T18:00:00.000Z' };
    const data = { workoutId: 'day-one', ...times, durationSec: 1800, entries: [], rpe: 7 };
    const log: Change = { type: 'sessionLog', id: 'log', stamp: stampAt(5), data };
    const replies = await Promise.all([push(member, log), push(member, log, log)]);
    expect(replies.flat()).toEqual(Array(3).fill({ outcome: 'stored' }));
    const { changes, cursor } = await pull(member);
    expect(changes).toMatchObject([log]);
    await push(member, log);
    expect((await pull(member, `cursor=${cursor}`)).changes).toEqual([]);
  });

  it('keeps a deletion at 10:00 over an edit at 09:00 that arrives later', async () => {
    const member = await server.signIn();
    const edit = weighIn({}, { stamp: stampAt(9, 'a') });
    const deletion = { ...edit, stamp: stampAt(10, 'b'), data: null };
    await push(member, deletion);
    expect(await push(member, edit)).toEqual([{ outcome: 'superseded', current: deletion }]);
    expect((await pull(member)).changes).toEqual([deletion]);
  });

  it('rejects a bad record with its reason, and stores those behind it', async () => {
    const member = await server.signIn();
    const held = weighIn();
    const tooHeavy = weighIn({ weightKg: 900 }, { id: held.id, stamp: stampAt(2000) });
    const unknown = weighIn({}, { type: 'toString' });
    const unprintable = weighIn({}, { id: 'a\0b' });
    const last = weighIn({}, { id: 'list|jalapeño 🌶️|"piece"' });
    expect(await push(member, held, tooHeavy, unknown, unprintable, last)).toMatchObject([
      { outcome: 'stored' },
      { outcome: 'rejected', message: 'weightKg must be between 20 and 400.', current: held },
      { outcome: 'rejected', current: null },
      { outcome: 'rejected', current: null },
      { outcome: 'stored' },
    ]);
    expect((await pull(member)).changes).toEqual([held, last]);
  });

  it('sends back a stamp from a clock that is ahead', async () => {
    const member = await server.signIn();
    const early = weighIn({}, { stamp: stampAt(server.now() + 3_600_000) });
    expect(await push(member, early)).toEqual([{ outcome: 'clockAhead' }]);
    expect((await pull(member)).changes).toEqual([]);
  });

  it('refuses a batch of more than 100 whole', async () => {
    const member = await server.signIn();
    const changes = Array.from({ length: 101 }, () => weighIn());
    const { error } = await member.post('/sync/push', { changes });
    expect(error?.fields).toEqual({ changes: 'tooMany:100' });
  });

  it('keeps two members with the same record id apart, lapsed or not', async () => {
    const [first, second] = [await server.signIn(), await server.subscriber()];
    await second.post('/billing/local/expire');
    const light = weighIn({ weightKg: 60 }, { id: 'same' });
    const heavy = weighIn({ weightKg: 90 }, { id: 'same' });
    await Promise.all([push(first, light), push(second, heavy)]);
    expect((await pull(first)).changes).toEqual([light]);
    expect((await pull(second)).changes).toEqual([heavy]);
  });

  it('fails only the write at fault among those committed together', async () => {
    const { commit, db } = server.context;
    const write = (nonceHash: string): Promise<unknown> =>
      commit(async (transaction) => {
        await transaction
          .insertInto('appleNonces')
          .values({ nonceHash, expiresAt: 9e12 })
          .execute();
        if (nonceHash === 'bad') throw new Error('Refused');
      });
    const results = await Promise.allSettled(['first', 'bad', 'last'].map(write));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const rows = await db.selectFrom('appleNonces').select('nonceHash').execute();
    expect(rows.map(({ nonceHash }) => nonceHash).sort()).toEqual(['first', 'last']);
  });
});

describe('pull', () => {
  it('misses nothing while pushes are under way', async () => {
    const member = await server.signIn();
    const sent = Array.from({ length: 60 }, () => weighIn());
    let isPushing = true;
    const pushing = Promise.all(sent.map((change) => push(member, change))).finally(() => {
      isPushing = false;
    });
    const received: string[] = [];
    let cursor = '';
    for (let isDone = false; !isDone;) {
      const wasPushing = isPushing;
      const page = await pull(member, `limit=7&cursor=${cursor}`);
      received.push(...page.changes.map(({ id }) => id));
      cursor = page.cursor;
      isDone = !wasPushing && !page.more;
    }
    await pushing;
    expect(received.sort()).toEqual(sent.map(({ id }) => id).sort());
  });

  it('starts from nothing for a cursor that a restored database never gave out', async () => {
    const member = await server.signIn();
    await push(member, weighIn());
    const { cursor } = await pull(member);
    expect((await pull(member, `cursor=${cursor}`)).changes).toHaveLength(0);
    expect((await pull(member, `cursor=${cursor}999999999999`)).changes).toHaveLength(1);
    await startNewSyncEpoch(server.context.db);
    expect((await pull(member, `cursor=${cursor}`)).changes).toHaveLength(1);
  });

  it('compresses a large page', async () => {
    const member = await server.signIn();
    for (let batch = 0; batch < 2; batch += 1) {
      await push(member, ...Array.from({ length: 100 }, () => weighIn({ note: 'x'.repeat(500) })));
    }
    const { headers, body } = await member.get<{ changes: Change[] }>('/sync/pull');
    expect([headers.get('content-encoding'), body.changes.length]).toEqual(['gzip', 200]);
  });
});

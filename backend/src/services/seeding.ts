import { CONTENT_KINDS } from '#domain';
import { bumpContentVersion, readInstallation } from '../db/installation';
import type { ContentRow, Queries } from '../db/schema';
import type { ContentLists } from './contentRows';
import { sha256 } from './hash';

const ROWS_PER_INSERT = 200;

function starterRows(starter: ContentLists, now: number): ContentRow[] {
  return CONTENT_KINDS.flatMap((kind) =>
    starter[kind].map((item, position): ContentRow => {
      const published = JSON.stringify(item);
      const starterHash = sha256(`${position} ${published}`);
      const fixed = { draft: null, withdrawn: 0, updatedAt: now } as const;
      return { kind, id: item.id, position, published, starterHash, ...fixed };
    }),
  );
}

/** Leaves drafts alone, and any item that staff have published over or withdrawn. */
async function writeRows(db: Queries, rows: readonly ContentRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('content')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict
          .columns(['kind', 'id'])
          .doUpdateSet((update) => ({
            position: update.ref('excluded.position'),
            published: update.ref('excluded.published'),
            starterHash: update.ref('excluded.starterHash'),
            updatedAt: update.ref('excluded.updatedAt'),
          }))
          .whereRef('content.starterHash', '!=', 'excluded.starterHash'),
      )
      .execute();
  }
}

/** Adds and updates starter content by its ids. It writes nothing when nothing has changed. */
export async function seedContent(db: Queries, starter: ContentLists, now: number): Promise<void> {
  const rows = starterRows(starter, now);
  const starterHash = sha256(rows.map((row) => row.starterHash).join());
  if ((await readInstallation(db)).starterHash === starterHash) return;
  await db.transaction().execute(async (transaction) => {
    await bumpContentVersion(transaction);
    await writeRows(transaction, rows);
    await transaction.updateTable('installation').set({ starterHash }).execute();
  });
}

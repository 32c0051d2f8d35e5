import type { Database } from './database';
import type { Tables } from './schema';

type WithClientIds = 'posts' | 'comments' | 'supportMessages';

/** The client chooses the id, so that sending the same thing again stores nothing more. */
export async function insertOnce<Table extends WithClientIds>(
  { commit }: Database,
  table: Table,
  row: Tables[Table],
): Promise<void> {
  await commit((transaction) =>
    transaction
      .insertInto<WithClientIds>(table)
      .values(row)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute(),
  );
}

import type { Queries } from '../db/schema';
import { deleteMemberRows, noteDeletion } from '../services/account';
import { sha256 } from '../services/hash';
import { batchesOf } from './copyRows';

export async function readDeletions(db: Queries): Promise<Set<string>> {
  const rows = await db.selectFrom('deletedAccounts').select('idHash').execute();
  return new Set(rows.map(({ idHash }) => idHash));
}

/**
 * Deletes again the accounts that a backup has brought back, and returns how many. Their files go
 * at the first clean-up.
 */
export async function keepDeletions(
  transaction: Queries,
  deletions: ReadonlySet<string>,
): Promise<number> {
  let count = 0;
  for await (const users of batchesOf(transaction, 'users')) {
    for (const { id } of users.filter((user) => deletions.has(sha256(user.id)))) {
      await deleteMemberRows(transaction, id, Date.now());
      count += 1;
    }
  }
  // The others may be in another backup.
  for (const idHash of deletions) await noteDeletion(transaction, idHash);
  return count;
}

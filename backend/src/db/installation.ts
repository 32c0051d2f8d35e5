import { randomBytes } from 'node:crypto';
import type { InstallationRow, Queries } from './schema';

export function readInstallation(db: Queries): Promise<InstallationRow> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

/** First in a transaction, this also keeps every other change to content waiting. */
export async function bumpContentVersion(transaction: Queries): Promise<void> {
  await transaction
    .updateTable('installation')
    .set((row) => ({ contentVersion: row('contentVersion', '+', 1) }))
    .execute();
}

/** Sends every device back to the start of its records. Needed after a backup is restored. */
export async function startNewSyncEpoch(db: Queries): Promise<void> {
  await db
    .updateTable('installation')
    .set({ syncEpoch: randomBytes(6).toString('hex') })
    .execute();
}

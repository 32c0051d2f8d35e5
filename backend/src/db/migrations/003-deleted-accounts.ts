import type { Kysely } from 'kysely';

/** Lets a restore tell an account that its owner deleted from one that the database has lost. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('deletedAccounts')
    .ifNotExists()
    .addColumn('idHash', 'text', (column) => column.notNull().primaryKey())
    .execute();
}

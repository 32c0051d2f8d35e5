import { sql, type Kysely } from 'kysely';

/** Lets the support inbox and the report queue read one page without sorting all their rows. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('supportMessages_createdAt_id')
    .ifNotExists()
    .on('supportMessages')
    .columns(['createdAt', 'id'])
    .execute();
  await schema
    .createIndex('posts_queued')
    .ifNotExists()
    .on('posts')
    .columns(['createdAt', 'id', 'reviewed'])
    .where(sql.ref('status'), '!=', 'visible')
    .execute();
  await schema.dropIndex('posts_status_createdAt').ifExists().execute();
}

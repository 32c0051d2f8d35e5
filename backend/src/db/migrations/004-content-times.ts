import type { Kysely } from 'kysely';

/** Lets a kind of content be checked for changes without reading its rows. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('content_kind_updatedAt')
    .ifNotExists()
    .on('content')
    .columns(['kind', 'updatedAt'])
    .execute();
}

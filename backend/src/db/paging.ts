import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Paged, PageQuery } from '#domain';

interface Placed {
  id: string;
  createdAt: number;
}

/** SQLite plans a statement again at every run if its limit is a bare parameter. */
export function rowLimit(count: number): RawBuilder<number> {
  return sql`${count} + 0`;
}

/**
 * Reads one page in order of `table`'s `createdAt` and `id`. The cursor is the last row's place, so
 * rows added or deleted meanwhile shift nothing.
 */
export async function readPage<Schema, From extends keyof Schema, Row extends Placed>(
  query: SelectQueryBuilder<Schema, From, Row>,
  table: From & string,
  direction: 'asc' | 'desc',
  { cursor, limit }: PageQuery,
): Promise<Paged<Row>> {
  const createdAt = sql.ref(`${table}.createdAt`);
  const id = sql.ref(`${table}.id`);
  let page = query
    .orderBy(createdAt, direction)
    .orderBy(id, direction)
    .limit(rowLimit(limit + 1));
  if (cursor) {
    const [time, lastId] = cursor.split('.');
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${createdAt}, ${id}) ${beyond} (${Number(time)}, ${lastId})`);
  }
  const rows: Row[] = await page.execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.createdAt}.${last.id}` : null };
}

export function mapPage<Row, Item>(page: Paged<Row>, toItem: (row: Row) => Item): Paged<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

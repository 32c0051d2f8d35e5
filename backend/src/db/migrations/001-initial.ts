import { randomBytes } from 'node:crypto';
import {
  sql,
  type ColumnDefinitionBuilder as Column,
  type CreateIndexBuilder,
  type CreateTableBuilder,
  type Kysely,
} from 'kysely';

// SQLite runs a migration outside a transaction, so each step can be repeated after a crash.

const TIME = 'double precision';

const required = (column: Column): Column => column.notNull();
const primary = (column: Column): Column => column.notNull().primaryKey();
const unique = (column: Column): Column => column.unique();
const ofUser = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');
const ofPost = (column: Column): Column =>
  column.notNull().references('posts.id').onDelete('cascade');

type NewTable = (name: string) => CreateTableBuilder<string>;
type Step = { execute(): Promise<void> };

function accountTables(table: NewTable): Step[] {
  return [
    table('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', unique)
      .addColumn('appleSubject', 'text', unique)
      .addColumn('appleRefreshToken', 'text')
      .addColumn('role', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('entitlement', 'text', required)
      .addColumn('syncCounter', 'integer', required)
      .addColumn('createdAt', TIME, required),
    table('authTokens')
      .addColumn('tokenHash', 'text', primary)
      .addColumn('userId', 'text', ofUser)
      .addColumn('expiresAt', TIME, required),
    table('signInCodes')
      .addColumn('email', 'text', primary)
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresAt', TIME, required)
      .addColumn('tries', 'integer', required)
      .addColumn('sent', 'integer', required)
      .addColumn('windowEndsAt', TIME, required),
    table('appleNonces')
      .addColumn('nonceHash', 'text', primary)
      .addColumn('expiresAt', TIME, required),
    table('appleRevocations')
      .addColumn('refreshToken', 'text', primary)
      .addColumn('createdAt', TIME, required),
    table('records')
      .addColumn('userId', 'text', ofUser)
      .addColumn('id', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('stamp', 'text', required)
      .addColumn('sequence', 'integer', required)
      .addColumn('photoKey', 'text')
      .addColumn('data', 'text')
      .addPrimaryKeyConstraint('recordsKey', ['userId', 'id', 'type']),
  ];
}

function contentTables(table: NewTable): Step[] {
  return [
    table('installation')
      .addColumn('id', 'integer', primary)
      .addColumn('syncEpoch', 'text', required)
      .addColumn('contentVersion', 'integer', required)
      .addColumn('starterHash', 'text', required),
    table('content')
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('position', 'integer', required)
      .addColumn('withdrawn', 'integer', required)
      .addColumn('starterHash', 'text')
      .addColumn('updatedAt', TIME, required)
      .addColumn('published', 'text')
      .addColumn('draft', 'text')
      .addPrimaryKeyConstraint('contentKey', ['kind', 'id']),
    table('uploads')
      .addColumn('key', 'text', primary)
      .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('kind', 'text', required)
      .addColumn('size', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', TIME, required),
  ];
}

function communityTables(table: NewTable): Step[] {
  return [
    table('posts')
      .addColumn('id', 'text', primary)
      .addColumn('authorId', 'text', ofUser)
      .addColumn('body', 'text', required)
      .addColumn('photoKey', 'text')
      .addColumn('status', 'text', required)
      .addColumn('reviewed', 'integer', required)
      .addColumn('createdAt', TIME, required),
    table('likes')
      .addColumn('postId', 'text', ofPost)
      .addColumn('userId', 'text', ofUser)
      .addPrimaryKeyConstraint('likesKey', ['postId', 'userId']),
    table('comments')
      .addColumn('id', 'text', primary)
      .addColumn('postId', 'text', ofPost)
      .addColumn('authorId', 'text', ofUser)
      .addColumn('body', 'text', required)
      .addColumn('createdAt', TIME, required),
    table('reports')
      .addColumn('id', 'text', primary)
      .addColumn('postId', 'text', ofPost)
      .addColumn('reporterId', 'text', ofUser)
      .addColumn('reason', 'text', required)
      .addColumn('createdAt', TIME, required)
      .addUniqueConstraint('reportsOncePerMember', ['postId', 'reporterId']),
    table('supportMessages')
      .addColumn('id', 'text', primary)
      .addColumn('threadUserId', 'text', ofUser)
      .addColumn('senderId', 'text', ofUser)
      .addColumn('fromStaff', 'integer', required)
      .addColumn('body', 'text', required)
      .addColumn('imageKey', 'text')
      .addColumn('read', 'integer', required)
      .addColumn('createdAt', TIME, required),
  ];
}

function indexes(db: Kysely<unknown>): Step[] {
  const index = (table: string, ...columns: string[]): CreateIndexBuilder<string> =>
    db.schema
      .createIndex([table, ...columns].join('_'))
      .ifNotExists()
      .on(table)
      .columns(columns);
  const whereSet = (table: string, column: string): Step =>
    index(table, column).where(sql.ref(column), 'is not', null);
  return [
    index('authTokens', 'userId'),
    index('records', 'userId', 'sequence'),
    whereSet('records', 'photoKey'),
    index('uploads', 'ownerId'),
    index('uploads', 'state'),
    index('posts', 'createdAt', 'id'),
    index('posts', 'authorId'),
    index('posts', 'status', 'createdAt'),
    whereSet('posts', 'photoKey'),
    index('likes', 'userId'),
    index('comments', 'postId', 'createdAt', 'id'),
    index('comments', 'authorId'),
    index('reports', 'reporterId'),
    index('supportMessages', 'threadUserId', 'createdAt', 'id'),
    index('supportMessages', 'senderId'),
    index('supportMessages', 'read', 'fromStaff', 'threadUserId'),
    whereSet('supportMessages', 'imageKey'),
  ];
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const table: NewTable = (name) => db.schema.createTable(name).ifNotExists();
  const tables = [...accountTables(table), ...contentTables(table), ...communityTables(table)];
  for (const step of [...tables, ...indexes(db)]) await step.execute();
  await sql`
    insert into "installation" ("id", "syncEpoch", "contentVersion", "starterHash")
    values (1, ${randomBytes(6).toString('hex')}, 0, '') on conflict do nothing
  `.execute(db);
}

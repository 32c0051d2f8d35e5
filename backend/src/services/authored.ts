import type { CommunityPost, User } from '#domain';
import type { PostRow, UserRow } from '../db/schema';
import { forbidden } from '../errors';
import type { Context } from './context';
import { isStaff, toInstant } from './users';

export const AUTHOR_COLUMNS = ['users.displayName', 'users.email', 'users.role'] as const;
export type Author = Pick<UserRow, 'displayName' | 'email' | 'role'>;

/** What a post and a comment share. The author's address stays behind. */
export function toAuthored(
  context: Context,
  row: Author & Pick<PostRow, 'id' | 'authorId' | 'body' | 'createdAt'>,
): Pick<CommunityPost, 'id' | 'authorId' | 'authorName' | 'authorIsStaff' | 'body' | 'createdAt'> {
  return {
    id: row.id,
    authorId: row.authorId,
    authorName: row.displayName,
    authorIsStaff: isStaff(context, row),
    body: row.body,
    createdAt: toInstant(row.createdAt),
  };
}

export function assertMayDelete(
  caller: User,
  { authorId }: { authorId: string },
  noun: string,
): void {
  if (authorId !== caller.id && caller.role !== 'staff') {
    throw forbidden(`Only its author or staff can delete a ${noun}.`);
  }
}

import type { Kysely } from 'kysely';
import type { CommunityPost, ContentKind, MediaKind, ReportReason, User } from '#domain';

// Only text, integer and double columns, so one schema serves SQLite and PostgreSQL. Times are
// milliseconds since 1970, and structured values are JSON text.

type Flag = 0 | 1;

/** Its one row has `id` 1. */
export interface InstallationRow {
  id: number;
  /** Part of every sync cursor. Restoring a backup changes it. */
  syncEpoch: string;
  /** Rises with each change to what members are served, so every server sees its copy is stale. */
  contentVersion: number;
  starterHash: string;
}

export interface UserRow {
  id: string;
  email: string | null;
  appleSubject: string | null;
  appleRefreshToken: string | null;
  /** Addresses in STAFF_EMAILS are staff whatever this says. */
  role: User['role'];
  displayName: string;
  entitlement: string;
  syncCounter: number;
  createdAt: number;
}

export interface AuthTokenRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export interface SignInCodeRow {
  email: string;
  codeHash: string;
  expiresAt: number;
  tries: number;
  /** Codes sent to the address before `windowEndsAt`. */
  sent: number;
  windowEndsAt: number;
}

export interface RecordRow {
  userId: string;
  type: string;
  id: string;
  stamp: string;
  /** The member's `syncCounter` at the record's last change. */
  sequence: number;
  /** Null once deleted. */
  data: string | null;
  photoKey: string | null;
}

export interface ContentRow {
  kind: ContentKind;
  id: string;
  position: number;
  published: string | null;
  draft: string | null;
  withdrawn: Flag;
  /** Set while the published copy is starter content that staff have never changed. */
  starterHash: string | null;
  updatedAt: number;
}

export interface UploadRow {
  key: string;
  ownerId: string | null;
  kind: MediaKind;
  size: number;
  /** A `discarded` row stays until its files are gone. */
  state: 'requested' | 'stored' | 'discarded';
  createdAt: number;
}

export interface PostRow {
  id: string;
  authorId: string;
  body: string;
  photoKey: string | null;
  status: CommunityPost['status'];
  /** Staff chose to keep it hidden. */
  reviewed: Flag;
  createdAt: number;
}

export interface CommentRow {
  id: string;
  postId: string;
  authorId: string;
  body: string;
  createdAt: number;
}

export interface ReportRow {
  id: string;
  postId: string;
  reporterId: string;
  reason: ReportReason;
  createdAt: number;
}

export interface SupportMessageRow {
  id: string;
  threadUserId: string;
  senderId: string;
  fromStaff: Flag;
  body: string;
  imageKey: string | null;
  read: Flag;
  createdAt: number;
}

export interface Tables {
  installation: InstallationRow;
  users: UserRow;
  authTokens: AuthTokenRow;
  signInCodes: SignInCodeRow;
  appleNonces: { nonceHash: string; expiresAt: number };
  /** Tokens of deleted accounts that Apple has not yet been told to revoke. */
  appleRevocations: { refreshToken: string; createdAt: number };
  /** The SHA-256 of each deleted account's id, so that a restore doesn't bring it back. */
  deletedAccounts: { idHash: string };
  records: RecordRow;
  content: ContentRow;
  uploads: UploadRow;
  posts: PostRow;
  likes: { postId: string; userId: string };
  comments: CommentRow;
  reports: ReportRow;
  supportMessages: SupportMessageRow;
}

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

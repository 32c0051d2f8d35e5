import type {
  ContentByKind,
  ContentKind,
  GrantReply,
  GrantRequest,
  InboxThread,
  ReportedPost,
  StaffEntry,
  StaffSummary,
} from '#domain';
import { http } from './client';
import type { PagedList } from './pages';

export type EntryOf<Kind extends ContentKind> = StaffEntry<ContentByKind[Kind]>;

export const REPORT_QUEUE: PagedList<ReportedPost> = {
  path: '/staff/reports',
  keyOf: ({ post }) => post.id,
};

export const SUPPORT_INBOX: PagedList<InboxThread> = {
  path: '/staff/support',
  keyOf: ({ member }) => member.id,
};

export async function fetchStaffSummary(): Promise<StaffSummary> {
  return (await http.get<StaffSummary>('/staff/summary')).data;
}

export async function decideOnPost(id: string, decision: 'hide' | 'restore'): Promise<void> {
  await http.post(`/staff/posts/${id}/${decision}`);
}

export async function sendGrant(grant: GrantRequest): Promise<GrantReply> {
  return (await http.post<GrantReply>('/staff/entitlements', grant)).data;
}

function entryPath(kind: ContentKind, id: string): string {
  return `/staff/content/${kind}/${encodeURIComponent(id)}`;
}

export async function fetchEntries<Kind extends ContentKind>(kind: Kind): Promise<EntryOf<Kind>[]> {
  return (await http.get<{ items: EntryOf<Kind>[] }>(`/staff/content/${kind}`)).data.items;
}

/** `seen`, here and below, is the entry's `updatedAt`: the server refuses if it has moved on. */
export async function putDraft<Kind extends ContentKind>(
  kind: Kind,
  draft: { id: string },
  seen: string | undefined,
): Promise<EntryOf<Kind>> {
  return (await http.put<EntryOf<Kind>>(entryPath(kind, draft.id), draft, { params: { seen } }))
    .data;
}

export async function removeDraft(kind: ContentKind, id: string, seen: string): Promise<void> {
  await http.delete(`${entryPath(kind, id)}/draft`, { params: { seen } });
}

/** A new plan names the published plan that it `replaces`. */
export async function publishEntry<Kind extends ContentKind>(
  kind: Kind,
  { id, updatedAt: seen }: EntryOf<Kind>,
  replaces?: string,
): Promise<EntryOf<Kind>> {
  const path = `${entryPath(kind, id)}/publish`;
  return (await http.post<EntryOf<Kind>>(path, { replaces }, { params: { seen } })).data;
}

export async function withdrawEntry<Kind extends ContentKind>(
  kind: Kind,
  id: string,
): Promise<EntryOf<Kind>> {
  return (await http.post<EntryOf<Kind>>(`${entryPath(kind, id)}/withdraw`)).data;
}

import {
  type ContentByKind,
  type ContentKind,
  fillTeaser,
  type Listed,
  type SentItem,
} from '#domain';
import { http } from './client';

export interface CataloguePart<Kind extends ContentKind> {
  etag: string;
  items: Listed<ContentByKind[Kind]>[];
}

/** Null when the copy with `knownEtag` is still current. */
export async function fetchCataloguePart<Kind extends ContentKind>(
  kind: Kind,
  knownEtag: string | undefined,
): Promise<CataloguePart<Kind> | null> {
  const reply = await http.get<{ items: SentItem<Kind>[] }>(`/${kind}`, {
    headers: { 'If-None-Match': knownEtag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  const etag = String(reply.headers.etag);
  if (reply.status === 304 || etag === knownEtag) return null;
  return { etag, items: reply.data.items.map((item) => fillTeaser(kind, item)) };
}

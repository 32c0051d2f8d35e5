import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  nextStamp,
  type Change,
  type CommunityPost,
  type MediaKind,
  type PullReply,
  type PushReply,
  type UploadTicket,
} from '#domain';
import type { TestClient } from './client';

/** The first bytes of each format, which are all that the server checks of video and audio. */
export const MP4_BYTES = Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomavc1 and so on', 'latin1');
export const MP3_BYTES = Buffer.from('ID3\x04\0\0\0\0\0\0 and so on', 'latin1');

export function plainPicture(width = 32, height = 24): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: '#00c9b1' } });
}

export async function upload(client: TestClient, kind: MediaKind, file?: Buffer): Promise<string> {
  const bytes = file ?? (await plainPicture().jpeg().toBuffer());
  const { body: ticket } = await client.post<UploadTicket>('/media', { kind, size: bytes.length });
  const { error } = await client.put(`/media/${ticket.key}`, bytes);
  if (error) throw new Error(error.message);
  return ticket.key;
}

export function stampAt(time: number, device = 'a'): string {
  return nextStamp(null, time, device);
}

export function weighIn(fields: object = {}, change: Partial<Change> = {}): Change {
  const empty = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };
  const data = { date: '2027-01-04', weightKg: 72.5, ...empty, ...fields };
  return { type: 'progressEntry', id: randomUUID(), stamp: stampAt(1000), data, ...change };
}

export async function push(
  client: TestClient,
  ...changes: Change[]
): Promise<PushReply['results']> {
  return (await client.post<PushReply>('/sync/push', { changes })).body.results;
}

export async function pull(client: TestClient, query = ''): Promise<PullReply> {
  return (await client.get<PullReply>(`/sync/pull?${query}`)).body;
}

export async function writePost(client: TestClient, fields: object = {}): Promise<CommunityPost> {
  return (await client.post<CommunityPost>('/posts', { body: 'Week one done', ...fields })).body;
}

export async function itemsAt<Item>(client: TestClient, route: string): Promise<Item[]> {
  return (await client.get<{ items: Item[] }>(route)).body.items;
}

export function mustExist<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('The test needs a value here.');
  return value;
}

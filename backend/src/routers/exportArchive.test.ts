import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { unzipSync } from 'fflate';
import { expect, it, onTestFinished, vi, type MockInstance } from 'vitest';
import { unavailable } from '../errors';
import type { MediaStore } from '../media/store';
import { push, upload, weighIn, writePost } from '../testing/samples';
import { NO_CONTENT, serverForFile, type TestMember } from '../testing/testServer';

const ROUTE = '/me/export.zip';
const server = serverForFile({ starter: NO_CONTENT });

async function filesIn(member: TestMember): Promise<Record<string, Uint8Array>> {
  const { headers, bytes } = await member.get(ROUTE);
  expect(headers.get('content-type')).toBe('application/zip');
  return unzipSync(bytes);
}

async function memberWithPhotos(count: number): Promise<[TestMember, string[]]> {
  const member = await server.signIn();
  const keys: string[] = [];
  while (keys.length < count) keys.push(await upload(member, 'progress'));
  return [member, keys];
}

function watchReads(): MockInstance<MediaStore['read']> {
  const read = vi.spyOn(server.context.mediaStore, 'read');
  onTestFinished(() => read.mockRestore());
  return read;
}

it("holds a lapsed member's data and photos, and nobody else's", async () => {
  const [member, other] = [await server.subscriber(), await server.subscriber()];
  const coach = await server.coach();
  const [photoKey, postKey] = [await upload(member, 'progress'), await upload(member, 'post')];
  const [imageKey, replyKey] = [await upload(member, 'support'), await upload(coach, 'support')];
  const othersKey = await upload(other, 'progress');
  await push(member, weighIn({ photoKey }), weighIn({ photoKey: othersKey }));
  await writePost(member, { photoKey: postKey });
  await member.post('/support/messages', { body: 'A question', imageKey });
  const reply = { body: 'An answer', imageKey: replyKey };
  await coach.post(`/staff/support/${member.user.id}/messages`, reply);
  await other.post('/support/messages', { body: 'Mine', imageKey: await upload(other, 'support') });
  await member.post('/media', { kind: 'progress', size: 100 });
  await member.post('/billing/local/expire');

  const { 'data.json': json, ...photos } = await filesIn(member);
  expect(Object.keys(photos).sort()).toEqual([photoKey, postKey, imageKey, replyKey].sort());
  for (const [key, bytes] of Object.entries(photos)) {
    expect(Buffer.from(bytes)).toEqual((await member.get(`/media/${key}`)).bytes);
  }
  expect(JSON.parse(new TextDecoder().decode(json))).toEqual({
    ...(await member.get<object>('/me/export')).body,
    exportedAt: expect.any(String),
  });
});

it('leaves out a photo whose file has gone', async () => {
  const [member, [gone = '', kept]] = await memberWithPhotos(2);
  await server.context.mediaStore.remove(gone);
  expect(Object.keys(await filesIn(member))).toEqual([kept, 'data.json']);
});

it('is refused while the media store is away, and cut off if it goes part-way', async () => {
  const [member] = await memberWithPhotos(2);
  const away = unavailable('The media store', null);
  const read = watchReads().mockRejectedValue(away);
  expect((await member.get(ROUTE)).error?.code).toBe('unavailable');
  read.mockResolvedValueOnce(Buffer.from('A photo'));
  read.mockImplementationOnce(() => pause(200).then(() => Promise.reject(away)));
  await expect(member.get(ROUTE)).rejects.toThrow('terminated');
});

it('reads photos no faster than the member takes them, and stops when they leave', async () => {
  const [member, keys] = await memberWithPhotos(24);
  const read = watchReads().mockResolvedValue(randomBytes(2 * 1024 ** 2));
  const request = get(`${server.url}/api${ROUTE}`, {
    headers: { authorization: `Bearer ${member.token}` },
  });
  const [reply] = (await once(request, 'response')) as [IncomingMessage];
  const readsOnceStill = async (): Promise<number> => {
    const before = read.mock.calls.length;
    await pause(500);
    return read.mock.calls.length === before ? before : readsOnceStill();
  };
  expect(await readsOnceStill()).toBeLessThan(keys.length / 2);
  reply.destroy();
  expect(await readsOnceStill()).toBeLessThan(keys.length / 2);
});

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY_MS, PHOTO_MAX_BYTES, smallImageKey, type UploadTicket } from '#domain';
import { cleanUp } from '../services/cleanUp';
import type { TestClient, TestReply } from '../testing/client';
import {
  MP3_BYTES,
  MP4_BYTES,
  plainPicture,
  push,
  upload,
  weighIn,
  writePost,
} from '../testing/samples';
import { NO_CONTENT, serverForFile } from '../testing/testServer';

const server = serverForFile({ starter: NO_CONTENT });

async function statusesOf(key: string, ...clients: TestClient[]): Promise<number[]> {
  return Promise.all(clients.map(async (client) => (await client.get(`/media/${key}`)).status));
}

describe('uploading', () => {
  it('stores a photo upright, at most 1600 px, without metadata and with a small twin', async () => {
    const member = await server.signIn();
    const sideways = plainPicture(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'private' } });
    const key = await upload(member, 'progress', await sideways.jpeg().toBuffer());
    const full = await member.get(`/media/${key}`);
    const metadata = await sharp(full.bytes).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 800, height: 1600 });
    expect(metadata.exif).toBeUndefined();
    expect(full.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
    const small = await member.get(`/media/${smallImageKey(key)}`);
    expect(await sharp(small.bytes).metadata()).toMatchObject({ width: 200, height: 400 });
  });

  it('refuses what is not a whole picture, and then takes one under the same key', async () => {
    const member = await server.signIn();
    const picture = await plainPicture(300, 300).png().toBuffer();
    const { body } = await member.post<UploadTicket>('/media', { kind: 'progress', size: 1e6 });
    const send = (bytes: Buffer): Promise<TestReply<unknown>> =>
      member.put(body.uploadUrl.replace('/api', ''), bytes, { 'content-type': 'image/png' });
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    const vast = await plainPicture(8000, 7000)
      .jpeg({ quality: 1, optimiseCoding: false })
      .toBuffer();
    for (const bytes of [Buffer.alloc(0), drawing, MP4_BYTES, picture.subarray(0, 200), vast]) {
      expect((await send(bytes)).error?.code).toBe('notAnImage');
    }
    expect(await statusesOf(body.key, member)).toEqual([404]);
    expect([(await send(picture)).status, (await send(picture)).status]).toEqual([204, 204]);
  });

  it('refuses a size over the limit, and more bytes than were asked for', async () => {
    const member = await server.signIn();
    const tooBig = await member.post('/media', { kind: 'progress', size: PHOTO_MAX_BYTES + 1 });
    expect([tooBig.status, tooBig.error?.code]).toEqual([413, 'tooLarge']);
    const { body } = await member.post<UploadTicket>('/media', { kind: 'progress', size: 10 });
    expect((await member.put(`/media/${body.key}`, Buffer.alloc(3_000_000))).status).toBe(413);
  });

  it('keeps each kind to those who may upload it, and checks video and audio', async () => {
    const [preview, coach] = [await server.signIn(), await server.coach()];
    const refusal = async (kind: string): Promise<unknown> =>
      (await preview.post('/media', { kind, size: 10 })).error?.code;
    expect([await refusal('post'), await refusal('dish')]).toEqual([
      'subscriptionRequired',
      'forbidden',
    ]);
    await expect(upload(coach, 'demo', MP3_BYTES)).rejects.toThrow('not an MP4 video');
    await expect(upload(coach, 'cue', MP4_BYTES)).rejects.toThrow('not an MP3 file');
  });
});

describe('downloading', () => {
  it('shows each kind of picture to the right people', async () => {
    const [owner, other, coach] = [
      await server.subscriber(),
      await server.signIn(),
      await server.coach(),
    ];
    const everyone = [owner, other, coach, server.nobody];
    const progress = await upload(owner, 'progress');
    expect(await statusesOf(progress, ...everyone)).toEqual([200, 404, 404, 401]);
    expect(await statusesOf(smallImageKey(progress), ...everyone)).toEqual([200, 404, 404, 401]);
    expect(await statusesOf(await upload(owner, 'support'), ...everyone)).toEqual([
      200, 404, 200, 401,
    ]);
    expect(await statusesOf(await upload(coach, 'dish'), ...everyone)).toEqual([
      200, 200, 200, 200,
    ]);

    const imageKey = await upload(coach, 'support');
    await coach.post(`/staff/support/${owner.user.id}/messages`, { imageKey });
    expect(await statusesOf(imageKey, ...everyone)).toEqual([200, 404, 200, 401]);

    const photoKey = await upload(owner, 'post');
    const post = await writePost(owner, { photoKey });
    expect(await statusesOf(photoKey, ...everyone)).toEqual([200, 200, 200, 401]);
    await coach.post(`/staff/posts/${post.id}/hide`);
    expect(await statusesOf(photoKey, ...everyone)).toEqual([200, 404, 200, 401]);
    await owner.delete(`/posts/${post.id}`);
    expect(await statusesOf(photoKey, ...everyone)).toEqual([404, 404, 404, 401]);
  });

  it("refuses to attach someone else's picture, or a progress photo", async () => {
    const [owner, other] = [await server.subscriber(), await server.subscriber()];
    const attempts = [
      other.post('/posts', { body: 'Look', photoKey: await upload(owner, 'post') }),
      owner.post('/posts', { body: 'Look', photoKey: await upload(owner, 'progress') }),
      other.post('/support/messages', { imageKey: await upload(owner, 'support') }),
    ];
    for (const { error } of await Promise.all(attempts)) expect(error?.code).toBe('unknownUpload');
  });

  it('serves ranges and answers a cached copy with 304', async () => {
    const coach = await server.coach();
    const route = `/media/${await upload(coach, 'demo', MP4_BYTES)}`;
    const part = await coach.get(route, { range: 'bytes=4-7' });
    expect([part.status, part.bytes.toString()]).toEqual([206, 'ftyp']);
    expect(part.headers.get('content-type')).toBe('video/mp4');
    const cached = {
      'if-none-match': part.headers.get('etag') ?? '',
      'cache-control': 'max-age=0',
    };
    expect((await coach.get(route, cached)).status).toBe(304);
    expect((await coach.get(route, { range: 'bytes=9000-' })).error?.code).toBe('badRange');
  });

  it('serves starter files, and nothing outside their folder', async () => {
    expect(await statusesOf('cues/common/start.mp3', server.nobody)).toEqual([200]);
    const missing = await server.nobody.get('/media/dishes/none.webp');
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
    expect(await statusesOf('dishes%2F..%2F..%2Ffoods.json', server.nobody)).toEqual([400]);
    expect(await statusesOf('cues/common', await server.coach())).toEqual([404]);
  });
});

it('removes uploads that nothing has used for 30 days, and only those', async () => {
  const [member, coach] = [await server.subscriber(), await server.coach()];
  const [photoKey, unused] = [await upload(member, 'progress'), await upload(member, 'progress')];
  const [imageKey, unusedDish] = [await upload(coach, 'dish'), await upload(coach, 'dish')];
  const post = await writePost(member, { photoKey: await upload(member, 'post') });
  await push(member, weighIn({ photoKey }));
  const texts = { id: 'draft', title: 'Draft', summary: '', cuisine: '', mealType: 'snack' };
  const figures = { baseServings: 1, prepMin: 5, keepsDays: 0, ingredients: [], steps: [] };
  await coach.put('/staff/content/recipes/draft', { ...texts, ...figures, imageKey });

  const keys = [photoKey, post.photoKey ?? '', imageKey, unused, unusedDish];
  const statusesAfter = async (days: number): Promise<number[]> => {
    server.moveClock(days * DAY_MS);
    await cleanUp(server.context);
    return (await Promise.all(keys.map((key) => statusesOf(key, member)))).flat();
  };
  expect(await statusesAfter(29)).toEqual([200, 200, 200, 200, 200]);
  expect(await statusesAfter(2)).toEqual([200, 200, 200, 404, 404]);
});

import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MEDIA_RULES, smallImageKey } from '#domain';
import { keysInBucket } from '../testing/bucket';
import { MP4_BYTES, mustExist, upload } from '../testing/samples';
import { IS_HOSTED } from '../testing/storage';
import { NO_CONTENT, serverForFile } from '../testing/testServer';

describe.runIf(IS_HOSTED)('uploads in S3', () => {
  const server = serverForFile({ starter: NO_CONTENT });
  const bucket = () => mustExist(server.context.config.s3);

  it('are in the bucket alone, which shows them to nobody without its keys', async () => {
    const key = await upload(await server.signIn(), 'progress');
    expect(await keysInBucket(bucket())).toEqual([smallImageKey(key), key]);
    expect((await fetch(`${bucket().url}/${key}`)).status).toBe(403);
  });

  it('come back whole and in ranges, at the largest size', async () => {
    const coach = await server.coach();
    const size = MEDIA_RULES.demo.maxBytes;
    const video = Buffer.concat([MP4_BYTES, randomBytes(size - MP4_BYTES.length)]);
    const route = `/media/${await upload(coach, 'demo', video)}`;
    const whole = await coach.get(route);
    expect(whole.bytes.equals(video)).toBe(true);

    const ranges: [asked: string, first: number, last: number][] = [
      ['0-1', 0, 1],
      ['8000000-9000000', 8_000_000, 9_000_000],
      [`${size - 5}-`, size - 5, size - 1],
      ['-10', size - 10, size - 1],
      [`${size - 5}-${size * 2}`, size - 5, size - 1],
    ];
    for (const [asked, first, last] of ranges) {
      const { status, headers, bytes } = await coach.get(route, { range: `bytes=${asked}` });
      expect([status, headers.get('content-range')]).toEqual([
        206,
        `bytes ${first}-${last}/${size}`,
      ]);
      expect(bytes.equals(video.subarray(first, last + 1))).toBe(true);
    }
    const head = await coach.send('HEAD', route);
    expect([head.status, head.headers.get('content-length')]).toEqual([200, String(size)]);

    // A player that hangs up in mid-file leaves the server well.
    const headers = { authorization: `Bearer ${coach.token}` };
    await (await fetch(`${server.url}/api${route}`, { headers })).body?.cancel();
    expect((await coach.get(route, { range: 'bytes=0-1' })).status).toBe(206);
    expect(server.lines.filter((line) => !line.startsWith('Sign-in'))).toEqual([]);
  });

  it('never blame the store for a malformed header, and are 404 once gone', async () => {
    const coach = await server.coach();
    const key = await upload(coach, 'demo', MP4_BYTES);
    for (const name of ['range', 'if-range', 'if-none-match', 'if-modified-since']) {
      for (const value of ['nonsense', 'bytes=7-2', 'bytes=0-1,4-5', 'é  ü', '']) {
        const { status } = await coach.get(`/media/${key}`, { [name]: value });
        expect([200, 206, 416], `${name}: ${value}`).toContain(status);
      }
    }
    await server.context.mediaStore.remove(key);
    const gone = await coach.get(`/media/${key}`);
    expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  it('need the right secret, or the server does not start', async () => {
    const settings = { S3_SECRET_ACCESS_KEY: 'wrong' };
    await expect(server.startAnother({ starter: NO_CONTENT, settings })).rejects.toThrow(
      /403 SignatureDoesNotMatch\. Check S3_URL/,
    );
  });
});

import { describe, expect, it } from 'vitest';
import { DAY_MS, type Account, type CommunityPost, type Entitlement } from '#domain';
import { cleanUp } from '../services/cleanUp';
import { everythingStored } from '../testing/everythingStored';
import { push, stampAt, upload, weighIn, writePost } from '../testing/samples';
import { NO_CONTENT, serverForFile, type TestMember } from '../testing/testServer';

const server = serverForFile({ starter: NO_CONTENT });

/** Uses every feature. Returns the texts and ids that would betray the member. */
async function leaveTraces(member: TestMember, othersPostId: string): Promise<string[]> {
  const mark = `mark-${member.user.id.slice(0, 8)}`;
  const coach = await server.coach();
  const photoKey = await upload(member, 'progress');
  const postKey = await upload(member, 'post');
  const imageKey = await upload(member, 'support');
  const replyKey = await upload(coach, 'support');
  const unusedKey = await upload(member, 'progress');
  await member.patch('/me', { displayName: mark });
  await push(member, weighIn({ note: mark, photoKey }));
  const post = await writePost(member, { body: mark, photoKey: postKey });
  await coach.post(`/posts/${post.id}/comments`, { body: mark });
  await member.post(`/posts/${othersPostId}/comments`, { body: mark });
  await member.put(`/posts/${othersPostId}/like`);
  await member.post(`/posts/${othersPostId}/reports`, { reason: 'other' });
  await member.post('/support/messages', { body: mark, imageKey });
  await coach.post(`/staff/support/${member.user.id}/messages`, { body: mark, imageKey: replyKey });
  await server.requestCode(member.email);
  const files = [photoKey, postKey, imageKey, replyKey, unusedKey].map((key) => key.slice(-41, -5));
  return [mark, member.user.id, member.email, ...files];
}

async function tracesLeft(traces: string[]): Promise<string[]> {
  const stored = await everythingStored(server.context);
  return traces.filter((trace) => stored.includes(trace));
}

describe('the account', () => {
  it('takes a display name, but not an address', async () => {
    const member = await server.signIn();
    const renamed = await member.patch<Account>('/me', { displayName: ' Early riser ' });
    expect(renamed.body.user.displayName).toBe('Early riser');
    expect(Object.keys(renamed.body).sort()).toEqual(['billing', 'entitlement', 'user']);
    const refused = await member.patch('/me', { displayName: member.email.slice(20) });
    expect(refused.error?.fields).toEqual({ displayName: 'nameLooksLikeEmail' });
  });

  it('exports a long history in order, without what was deleted', async () => {
    const member = await server.signIn();
    const entries = Array.from({ length: 250 }, (_, day) => weighIn({ note: `"Day" ${day}` }));
    for (const start of [0, 100, 200]) await push(member, ...entries.slice(start, start + 100));
    const favourite = { type: 'favouriteRecipe', id: 'soup', data: { recipeId: 'soup' } };
    const deleted = { id: entries[0]?.id, stamp: stampAt(2000), data: null };
    await push(member, weighIn({}, favourite), weighIn({}, deleted));
    expect((await member.get<{ records: object }>('/me/export')).body.records).toEqual({
      progressEntry: entries.slice(1).map(({ id, data }) => ({ id, ...data })),
      favouriteRecipe: [{ id: 'soup', recipeId: 'soup' }],
    });
  });

  it('exports everything, also after lapsing', async () => {
    const member = await server.subscriber();
    await leaveTraces(member, (await writePost(await server.subscriber())).id);
    await member.post('/billing/local/expire');
    expect((await member.get('/me/export')).body).toMatchObject({
      user: { email: member.email },
      records: { progressEntry: [{ weightKg: 72.5 }] },
      posts: { length: 1 },
      comments: { length: 1 },
      likes: { length: 1 },
      reports: { length: 1 },
      supportMessages: { length: 2 },
      media: { length: 4 },
    });
  });

  it('leaves nothing in the database or the media store once deleted', async () => {
    const [member, other] = [await server.subscriber(), await server.subscriber()];
    const othersPost = await writePost(other, { photoKey: await upload(other, 'post') });
    const secondDevice = await server.signIn(member.email);
    const traces = await leaveTraces(member, othersPost.id);
    expect(await tracesLeft(traces)).toEqual(traces);

    expect((await member.delete('/me')).status).toBe(204);
    expect(await tracesLeft(traces)).toEqual([]);
    expect((await secondDevice.get('/me')).status).toBe(401);
    const { body: post } = await other.get<CommunityPost>(`/posts/${othersPost.id}`);
    expect(post).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect((await other.get(`/media/${post.photoKey}`)).status).toBe(200);
  });

  it("removes a deleted member's files at the next clean-up if the store was away", async () => {
    const member = await server.signIn();
    const file = (await upload(member, 'progress')).slice(-41, -5);
    const { mediaStore } = server.context;
    server.context.mediaStore = { ...mediaStore, remove: () => Promise.reject(new Error('Away')) };
    expect((await member.delete('/me')).status).toBe(204);
    server.context.mediaStore = mediaStore;
    expect(await tracesLeft([file])).toEqual([file]);
    await Promise.all([cleanUp(server.context), cleanUp(server.context)]);
    expect(await tracesLeft([file])).toEqual([]);
  });
});

describe('local billing', () => {
  const billing = async (member: TestMember, action: string): Promise<Entitlement> =>
    (await member.post<Entitlement>(`/billing/local/${action}`, { product: 'annual' })).body;

  it('makes a trial member who buys annual active for about a year', async () => {
    const member = await server.signIn();
    expect((await billing(member, 'purchase')).status).toBe('trial');
    const { status, expiresAt } = await billing(member, 'purchase');
    expect(status).toBe('active');
    expect((Date.parse(expiresAt ?? '') - server.now()) / DAY_MS).toBeCloseTo(365.5, -0.5);
  });

  it('ends a cancelled trial after seven days and turns the other active', async () => {
    const [staying, leaving] = [await server.subscriber(), await server.subscriber()];
    expect(await billing(leaving, 'cancel')).toMatchObject({ status: 'trial', renews: false });
    server.moveClock(7 * DAY_MS);
    expect((await billing(staying, 'restore')).status).toBe('active');
    expect((await billing(leaving, 'restore')).status).toBe('expired');
    expect((await leaving.post('/posts', { body: 'Hello' })).error?.code).toBe(
      'subscriptionRequired',
    );
  });

  it('lets staff grant access by address', async () => {
    const [member, coach] = [await server.signIn(), await server.coach()];
    await coach.post('/staff/entitlements', { email: member.email.toUpperCase(), days: 30 });
    expect(await billing(member, 'restore')).toMatchObject({ status: 'active', renews: false });
    const unknown = await coach.post('/staff/entitlements', { email: 'no@example.com', days: 30 });
    expect(unknown.error?.fields).toEqual({ email: 'unknownMember' });
  });
});

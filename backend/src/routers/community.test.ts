import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type {
  CommunityPost,
  InboxThread,
  Paged,
  PostComment,
  ReportedPost,
  SupportMessage,
} from '#domain';
import { itemsAt, mustExist, writePost } from '../testing/samples';
import { NO_CONTENT, serverForFile, type TestMember } from '../testing/testServer';

const server = serverForFile({ starter: NO_CONTENT });

async function feedIds(member: TestMember): Promise<string[]> {
  return (await itemsAt<CommunityPost>(member, '/posts?limit=100')).map(({ id }) => id);
}

function subscribers(count: number): Promise<TestMember[]> {
  return Promise.all(Array.from({ length: count }, () => server.subscriber()));
}

describe('the feed', () => {
  it('starts empty, and pages without a gap or a repeat while posts come and go', async () => {
    const member = await server.subscriber();
    expect((await member.get('/posts')).body).toEqual({ items: [], nextCursor: null });
    await Promise.all(Array.from({ length: 7 }, () => writePost(member)));
    const expected = await feedIds(member);
    const seen: string[] = [];
    for (let query: string | null = ''; query !== null;) {
      const page: Paged<CommunityPost> = (await member.get<typeof page>(`/posts?limit=3${query}`))
        .body;
      seen.push(...page.items.map(({ id }) => id));
      await member.delete(`/posts/${seen.at(-1)}`);
      server.moveClock(1);
      await writePost(member);
      query = page.nextCursor && `&cursor=${page.nextCursor}`;
    }
    expect(seen).toEqual(expected);
  });

  it.each([
    ['  \n ', 'required'],
    ['x'.repeat(2001), 'tooLong:2000'],
  ])('refuses an empty or overlong post', async (body, code) => {
    const { error } = await (await server.subscriber()).post('/posts', { body });
    expect(error?.fields).toEqual({ body: code });
  });

  it("makes one post or comment of a retry, and never overwrites another member's", async () => {
    const [member, other] = [await server.subscriber(), await server.subscriber()];
    const id = randomUUID();
    const [first, second] = await Promise.all([
      writePost(member, { id }),
      writePost(member, { id }),
    ]);
    expect(second).toEqual(first);
    expect((await other.post('/posts', { id, body: 'Mine' })).error?.code).toBe('idTaken');

    const route = `/posts/${id}/comments`;
    await member.post(route, { id, body: 'First' });
    await member.post(route, { id, body: 'First' });
    expect((await other.post(route, { id, body: 'Mine' })).error?.code).toBe('idTaken');
    server.moveClock(1);
    await other.post(route, { body: 'Second' });
    const comments = await itemsAt<PostComment>(other, route);
    expect(comments.map(({ body }) => body)).toEqual(['First', 'Second']);
  });

  it('counts a member who likes twice once', async () => {
    const [author, fan] = [await server.subscriber(), await server.subscriber()];
    const route = `/posts/${(await writePost(author)).id}`;
    await Promise.all([fan.put(`${route}/like`), fan.put(`${route}/like`)]);
    expect((await fan.get(route)).body).toMatchObject({ likeCount: 1, likedByMe: true });
    expect((await author.get(route)).body).toMatchObject({ likeCount: 1, likedByMe: false });
    await fan.delete(`${route}/like`);
    expect((await fan.delete(`${route}/like`)).body).toMatchObject({ likeCount: 0 });
  });

  it('lets a lapsed member delete their own post', async () => {
    const member = await server.subscriber();
    const { id } = await writePost(member);
    await member.post('/billing/local/expire');
    expect((await member.delete(`/posts/${id}`)).status).toBe(204);
    expect(await feedIds(member)).not.toContain(id);
  });
});

describe('moderation', () => {
  it('hides a post that three members report, until staff restore it', async () => {
    const [author, coach] = [await server.subscriber(), await server.coach()];
    const reporters = await subscribers(3);
    const firstReporter = mustExist(reporters[0]);
    const { id } = await writePost(author);
    const report = (member: TestMember): ReturnType<TestMember['post']> =>
      member.post(`/posts/${id}/reports`, { reason: 'spam' });
    const queued = async (): Promise<ReportedPost | undefined> =>
      (await itemsAt<ReportedPost>(coach, '/staff/reports')).find(({ post }) => post.id === id);

    expect((await report(author)).error?.code).toBe('ownPost');
    for (let repeat = 0; repeat < 3; repeat += 1) await report(firstReporter);
    expect(await feedIds(author)).toContain(id);
    await Promise.all(reporters.map(report));
    expect(await feedIds(author)).not.toContain(id);
    expect((await firstReporter.get(`/posts/${id}/comments`)).status).toBe(404);
    expect(await queued()).toMatchObject({ post: { status: 'hidden' }, reports: { length: 3 } });
    expect((await coach.get('/staff/summary')).body).toMatchObject({ postsToReview: 1 });

    await coach.post(`/staff/posts/${id}/restore`);
    expect(await queued()).toBeUndefined();
    await report(await server.subscriber());
    expect(await feedIds(author)).toContain(id);

    await coach.post(`/staff/posts/${id}/hide`);
    await report(firstReporter);
    expect(await queued()).toMatchObject({ post: { status: 'hidden' }, reviewed: true });
    expect((await coach.get('/staff/summary')).body).toMatchObject({ postsToReview: 0 });
    await coach.delete(`/posts/${id}`);
    expect(await queued()).toBeUndefined();
  });
});

describe('support', () => {
  it('carries a question and its answer, with an unread mark on each side', async () => {
    const [member, other, coach] = [
      await server.signIn(),
      await server.signIn(),
      await server.coach(),
    ];
    const thread = `/staff/support/${member.user.id}`;
    const send = async (from: TestMember, base: string, body: string): Promise<SupportMessage> => {
      server.moveClock(1);
      return (await from.post<SupportMessage>(`${base}/messages`, { body })).body;
    };
    await send(other, '/support', 'Something else');
    const question = await send(member, '/support', 'Can I swap lunges?');
    await send(member, '/support', 'Or leave them out?');
    expect(await itemsAt<InboxThread>(coach, '/staff/support')).toMatchObject([
      { member: { id: member.user.id }, unread: 2, lastMessage: { body: 'Or leave them out?' } },
      { member: { id: other.user.id }, unread: 1 },
    ]);

    await coach.post(`${thread}/read`, { upTo: question.createdAt });
    const answer = await send(coach, thread, 'Try step-ups.');
    expect(await itemsAt<SupportMessage>(member, '/support/messages')).toMatchObject([
      { body: 'Try step-ups.', fromStaff: true, senderName: 'Coach', read: false },
      { read: false },
      { read: true },
    ]);
    expect((await member.get('/support/unread')).body).toEqual({ unread: 1 });
    await member.post('/support/read', { upTo: answer.createdAt });
    expect((await member.get('/support/unread')).body).toEqual({ unread: 0 });
    expect(await itemsAt(other, '/support/messages')).toHaveLength(1);
  });

  it('refuses a message with neither text nor an image', async () => {
    const { error } = await (await server.signIn()).post('/support/messages', { body: ' ' });
    expect(error?.fields).toEqual({ body: 'required' });
  });
});

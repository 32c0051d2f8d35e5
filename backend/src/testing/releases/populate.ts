import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { recordSchemas, type SignInReply } from '#domain';
import type { ContentLists } from '../../services/contentRows';
import { sha256 } from '../../services/hash';
import { startAppleServer, type TestAppleServer } from '../appleServer';
import type { TestClient, TestReply } from '../client';
import { MP3_BYTES, MP4_BYTES, mustExist, push, upload, writePost } from '../samples';
import { realContent, type TestMember, type TestServer } from '../testServer';
import { sampleRecords } from './sampleRecords';

async function succeed<Body>(request: Promise<TestReply<Body>>): Promise<Body> {
  const { error, body } = await request;
  expect(error).toBeUndefined();
  return body;
}

/** A little of each kind, to keep the database small. */
function someContent(): ContentLists {
  const all = realContent();
  const recipe = mustExist(all.recipes[0]);
  return {
    exercises: all.exercises.slice(0, 2),
    workouts: all.workouts.slice(0, 1),
    plans: all.plans.slice(0, 1),
    foods: all.foods.filter(({ id }) => recipe.ingredients.some(({ foodId }) => foodId === id)),
    recipes: [recipe],
    'meal-plans': all['meal-plans'].slice(0, 1),
  };
}

async function editContent(coach: TestClient, content: ContentLists): Promise<void> {
  const recipe = { ...content.recipes[0], imageKey: await upload(coach, 'dish'), title: 'Edited' };
  await succeed(coach.put(`/staff/content/recipes/${recipe.id}`, recipe));
  await succeed(coach.post(`/staff/content/recipes/${recipe.id}/publish`, {}));
  const exercise = {
    ...content.exercises[0],
    videoKey: await upload(coach, 'demo', MP4_BYTES),
    posterKey: await upload(coach, 'poster'),
    audioCueKey: await upload(coach, 'cue', MP3_BYTES),
  };
  await succeed(coach.put(`/staff/content/exercises/${exercise.id}`, exercise));
  await succeed(coach.post(`/staff/content/workouts/${content.workouts[0]?.id}/withdraw`));
}

async function talk(member: TestMember, other: TestClient, coach: TestClient): Promise<void> {
  const post = await writePost(member, { photoKey: await upload(member, 'post') });
  await succeed(other.put(`/posts/${post.id}/like`));
  await succeed(other.post(`/posts/${post.id}/comments`, { body: 'A comment' }));
  const hidden = await writePost(other, { body: 'A post to hide' });
  await succeed(member.post(`/posts/${hidden.id}/reports`, { reason: 'spam' }));
  await succeed(coach.post(`/staff/posts/${hidden.id}/hide`));
  const imageKey = await upload(member, 'support');
  await succeed(member.post('/support/messages', { body: 'A question', imageKey }));
  await succeed(coach.post(`/staff/support/${member.user.id}/messages`, { body: 'An answer' }));
}

async function signInWithApple(
  server: TestServer,
  apple: TestAppleServer,
  sub: string,
): Promise<string> {
  const nonce = randomUUID();
  const identityToken = await apple.identityToken({ sub, nonce: sha256(nonce) });
  const request = { identityToken, nonce, authorizationCode: `code-for-${sub}` };
  return (await succeed(server.nobody.post<SignInReply>('/auth/apple', request))).token;
}

/** Starts the server and fills every table through the API. Returns each account's token. */
export async function populate(server: TestServer): Promise<Record<string, string>> {
  const [apple, content] = [await startAppleServer(), someContent()];
  await server.start({ starter: content, settings: apple.settings });
  const [member, coach] = [await server.signIn('member@example.com'), await server.coach()];
  await succeed(member.post('/billing/local/purchase', { product: 'annual' }));

  const records = sampleRecords(content, await upload(member, 'progress'));
  expect(new Set(records.map(({ type }) => type))).toEqual(new Set(Object.keys(recordSchemas)));
  expect(await push(member, ...records)).toEqual(records.map(() => ({ outcome: 'stored' })));
  await succeed(member.post('/media', { kind: 'progress', size: 10 }));

  const appleToken = await signInWithApple(server, apple, 'staying');
  await succeed(server.clientFor(appleToken).post('/billing/trial', { product: 'monthly' }));
  await talk(member, server.clientFor(appleToken), coach);
  await editContent(coach, content);

  await server.requestCode('waiting@example.com');
  const leaving = server.clientFor(await signInWithApple(server, apple, 'leaving'));
  await apple.close();
  await succeed(leaving.delete('/me'));
  return { member: member.token, appleMember: appleToken, coach: coach.token };
}

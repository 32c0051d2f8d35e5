import { readdir } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { DAY_MS, smallImageKey, type Recipe, type SignInReply, type UploadTicket } from '#domain';
import { cleanUp } from './services/cleanUp';
import { createClient, type TestClient } from './testing/client';
import { operate } from './testing/commands';
import { everythingStored } from './testing/everythingStored';
import { startMailServer, type TestMailServer } from './testing/mailServer';
import {
  itemsAt,
  mustExist,
  plainPicture,
  pull,
  push,
  upload,
  weighIn,
  writePost,
} from './testing/samples';
import { spawnServer, type ServerProcess } from './testing/serverProcess';
import {
  createFolderStorage,
  createTestStorage,
  IS_HOSTED,
  type TestStorage,
} from './testing/storage';
import { newEmail, NO_CONTENT, serverForTest } from './testing/testServer';
import { Writers } from './testing/writers';

/** In production mode, with a DATA_DIR of its own as on another machine, which has to stay empty. */
async function spawnStateless(storage: TestStorage, mail: TestMailServer): Promise<ServerProcess> {
  const own = await createFolderStorage();
  onTestFinished(async () => {
    const files = await readdir(own.settings.DATA_DIR);
    await own.remove();
    expect(files).toEqual([]);
  });
  const settings = { APP_MODE: 'production', ...mail.settings, ...own.settings };
  return spawnServer(storage, { settings });
}

function on(server: ServerProcess, account?: SignInReply): TestClient {
  return createClient(() => server.url, account?.token);
}

it.runIf(IS_HOSTED)("carries a member's journey across two servers that stop in turn", async () => {
  const [storage, mail] = [await createTestStorage(), await startMailServer()];
  onTestFinished(() => void mail.close());
  const inspector = serverForTest(storage);
  const start = (): Promise<ServerProcess> => spawnStateless(storage, mail);
  // Both migrate and seed the empty database at once.
  const [first, second] = await Promise.all([start(), start()]);

  async function signIn(email: string): Promise<SignInReply> {
    await on(first).post('/auth/code', { email });
    const attempt = { email, code: mail.lastCodeFor(email) };
    const { body } = await on(second).post<SignInReply>('/auth/verify', attempt);
    expect((await on(first).post('/auth/verify', attempt)).error?.code).toBe('codeExpired');
    return body;
  }
  await operate(storage, 'staff', 'add', 'owner@example.com');
  const email = newEmail();
  const [member, coach] = [await signIn(email), await signIn('owner@example.com')];
  const recipesOn = (server: ServerProcess): Promise<(Recipe & { locked?: true })[]> =>
    itemsAt(on(server, member), '/recipes');

  // A trial started on one unlocks the other, and the coach's edit reaches a cached catalogue.
  expect((await recipesOn(second)).some(({ locked }) => locked)).toBe(true);
  await on(first, member).post('/billing/trial', { product: 'monthly' });
  const recipes = await recipesOn(second);
  expect(recipes.some(({ locked }) => locked)).toBe(false);
  const edited = {
    ...recipes[0],
    title: 'Edited',
    imageKey: await upload(on(first, coach), 'dish'),
  };
  await on(first, coach).put(`/staff/content/recipes/${edited.id}`, edited);
  await on(first, coach).post(`/staff/content/recipes/${edited.id}/publish`, {});
  expect((await recipesOn(second))[0]?.title).toBe('Edited');
  expect((await on(second).get(`/media/${edited.imageKey}`)).status).toBe(200);

  // A photo is announced to one and sent to the other.
  const picture = await plainPicture().png().toBuffer();
  const request = { kind: 'progress', size: picture.length };
  const photoKey = (await on(first, member).post<UploadTicket>('/media', request)).body.key;
  expect((await on(second, member).put(`/media/${photoKey}`, picture)).status).toBe(204);
  const entry = weighIn({ photoKey, note: 'A private note' });
  await push(on(first, member), entry);
  expect((await pull(on(second, member))).changes).toEqual([entry]);
  const post = await writePost(on(first, member));

  // The first is killed while both take the member's writes, and the second is then stopped.
  const writers = new Writers();
  writers.acknowledged.push(entry.id);
  let turn = 0;
  const balanced = createClient(() => (turn++ % 2 ? first : second).url, member.token);
  await writers.writeUntil(balanced, 60, () => first.stop('SIGKILL'));
  await writers.expectEachStoredOnce(on(second, member));
  expect(await itemsAt(on(second, coach), '/posts')).toMatchObject([{ id: post.id }]);
  const third = await start();
  await writers.writeUntil(on(second, member), 30, async () => {
    expect(await second.stop('SIGTERM')).toBe(0);
  });
  await writers.expectEachStoredOnce(on(third, member));
  expect((await on(third, member).get(`/media/${photoKey}`)).status).toBe(200);

  expect((await on(third, member).delete('/me')).status).toBe(204);
  const logs = [first, second, third].flatMap(({ lines }) => lines).join('\n');
  const stored = await everythingStored((await inspector.start()).context);
  for (const personal of [email, member.token, member.user.id, photoKey, 'A private note']) {
    expect(logs).not.toContain(personal);
    expect(stored).not.toContain(personal);
  }
  expect(logs).not.toMatch(/"level":[4-6]0/);
});

it('lets several servers clean up at once, removing only what has expired', async () => {
  const server = await serverForTest().start({ starter: NO_CONTENT });
  const servers = [server, await server.startAnother({ starter: NO_CONTENT })];
  onTestFinished(() => servers[1]?.close());
  const [member, waiting] = [await server.signIn(), newEmail()];
  await server.requestCode(waiting);
  const unused = await Promise.all(Array.from({ length: 6 }, () => upload(member, 'progress')));
  const photoKey = mustExist(unused.pop());
  await push(member, weighIn({ photoKey }));

  for (const each of servers) each.moveClock(31 * DAY_MS);
  await Promise.all([...servers, ...servers].map(({ context }) => cleanUp(context)));
  const stored = await everythingStored(server.context);
  for (const gone of [waiting, ...unused, ...unused.map(smallImageKey)]) {
    expect(stored).not.toContain(gone);
  }
  expect((await member.get(`/media/${smallImageKey(photoKey)}`)).status).toBe(200);
  const lines = servers.flatMap((each) => each.lines);
  expect(lines.filter((line) => !line.startsWith('Sign-in'))).toEqual([]);
});

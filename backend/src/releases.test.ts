import { cp } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { CONTENT_KINDS, contentSchemas, type Recipe, type StaffEntry } from '#domain';
import {
  expectReleaseWhole,
  keepRelease,
  keptReleases,
  releaseFolder,
} from './testing/releases/fixtures';
import { itemsAt, pull, push, stampAt } from './testing/samples';
import { createFolderStorage } from './testing/storage';
import { serverForTest } from './testing/testServer';

const KEEP_RELEASE = process.env.KEEP_RELEASE;

if (KEEP_RELEASE) it(`keeps release ${KEEP_RELEASE}`, () => keepRelease(KEEP_RELEASE));

it.each(keptReleases())('opens the data of release %s whole', async (release) => {
  const storage = await createFolderStorage();
  await cp(releaseFolder(release), storage.settings.DATA_DIR, { recursive: true });
  const server = serverForTest(storage);
  await expectReleaseWhole(server, release);

  const coach = await server.coach();
  for (const kind of CONTENT_KINDS) {
    for (const entry of await itemsAt<StaffEntry<object>>(coach, `/staff/content/${kind}`)) {
      expect(contentSchemas[kind].safeParse(entry.draft ?? entry.published).error).toBeUndefined();
    }
  }

  // With today's starter content, the staff's edit stays and every old record can be saved again.
  await server.start();
  const member = await server.signIn('member@example.com');
  const titles = (await itemsAt<Recipe>(member, '/recipes')).map(({ title }) => title);
  expect(titles).toContain('Edited');
  const { changes } = await pull(member);
  const edits = changes.map((change) => ({ ...change, stamp: stampAt(server.now()) }));
  expect(await push(member, ...edits)).toEqual(edits.map(() => ({ outcome: 'stored' })));
});

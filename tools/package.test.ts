import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createMember } from './testing/apiMember';
import { PROJECT_ROOT, startServerProcess } from './testing/serverProcess';

/** Lays the tarball out as npm would, but links its dependencies, which take minutes to compile. */
function installTarballIn(folder: string): string {
  const pack = ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder];
  const output = execFileSync('npm', pack, { cwd: PROJECT_ROOT, encoding: 'utf8' });
  execFileSync('tar', ['-xzf', output.trim().split('\n').at(-1)!], { cwd: folder });
  const manifest = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(PROJECT_ROOT, 'node_modules', name), link);
  }
  return join(folder, 'package', manifest.bin['home-workout-meal-plan']);
}

test("the package's command serves the app, its content and its media from any folder", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'hwmp-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const server = await startServerProcess(
    { APP_MODE: undefined, WEB_DIR: undefined },
    { nodeArgs: [installTarballIn(folder)], cwd: folder },
  );
  onTestFinished(() => server.stop());
  const textAt = async (path: string) => (await fetch(server.url + path)).text();

  expect(await textAt('/train')).toContain('<title>Home Workout Meal Plan</title>');
  const release = JSON.parse(/self\.release = (.*);/.exec(await textAt('/sw.js'))![1]!);
  expect(release.files.length).toBeGreaterThan(1);
  for (const file of release.files) expect((await fetch(server.url + file)).status, file).toBe(200);

  const member = await createMember(server);
  const headers = { authorization: `Bearer ${member.signIn.token}` };
  const exercises = await member.call<any>('GET', '/exercises');
  const recipes = await member.call<any>('GET', '/recipes');
  expect(exercises.items.length).toBeGreaterThan(300);
  expect(recipes.items.length).toBeGreaterThan(300);
  const [{ videoKey, audioCueKey }] = exercises.items;
  for (const key of [videoKey, audioCueKey, recipes.items[0].imageKey]) {
    expect((await fetch(`${server.url}/api/media/${key}`, { headers })).status, key).toBe(200);
  }
});

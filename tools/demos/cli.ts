import path from 'node:path';
import { parseArgs } from 'node:util';
import { problemsOf } from './checks/check';
import { type Entry, loadLibrary, reasonOf } from './library';
import type { Demo } from './motion';
import { renderDemo } from './output/clip';
import { DEMOS_A_SHEET, writeSheet } from './output/sheet';
import { landmarksOf } from './rig/landmarks';
import { CACHE_DIR } from './sources';

const USAGE = `Usage: npx tsx tools/demos/cli.ts check|sheet|joints|render|missing [names…] [--out PATH] [--shard 1/2]
A name is an exercise id, a pattern, or a folder or file under tools/demos/motions.`;

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function chosen(entries: Entry[], names: string[]): Entry[] {
  if (names.length === 0) return entries;
  const picked = names.flatMap((name) => {
    const place = name.replace(/^.*motions\//, '').replace(/(\.ts|\/)$/, '');
    const found = entries.filter(
      ({ id, pattern, file }) =>
        [id, pattern].includes(name) || file === `${place}.ts` || file.startsWith(`${place}/`),
    );
    if (found.length === 0) fail(`${name}: no motion has that id, pattern, folder or file`);
    return found;
  });
  return [...new Set(picked)];
}

function solved(entries: Entry[]): Demo[] {
  return entries.flatMap((entry) => {
    try {
      return [entry.demo()];
    } catch (error) {
      fail(`${entry.id}: ${reasonOf(error)}`);
      return [];
    }
  });
}

function check(demos: Demo[]): void {
  const failing = demos.filter((demo) => {
    const problems = problemsOf(demo);
    for (const problem of problems) fail(`${demo.exercise.id}: ${problem}`);
    return problems.length > 0;
  });
  console.log(`${demos.length - failing.length} of ${demos.length} pass`);
}

async function sheets(demos: Demo[], out = path.join(CACHE_DIR, 'sheet.png')): Promise<void> {
  for (let page = 0; page * DEMOS_A_SHEET < demos.length; page++) {
    const file = page === 0 ? out : out.replace(/(\.png)?$/, `-${page + 1}.png`);
    await writeSheet(demos.slice(page * DEMOS_A_SHEET, (page + 1) * DEMOS_A_SHEET), file);
    console.log(file);
  }
}

function printJoints({ exercise, animation }: Demo): void {
  animation.keyTimes.forEach((time, key) => {
    const skeleton = animation.at(time);
    const points = [
      ...landmarksOf(skeleton).filter(({ name }) => !/^(wrist|fingers)/.test(name)),
      { name: 'handL', centre: skeleton.arms[0].grip },
      { name: 'handR', centre: skeleton.arms[1].grip },
    ].map(
      ({ name, centre }) =>
        `${name} ${centre
          .toArray()
          .map((metres) => Number(metres.toFixed(2)))
          .join()}`,
    );
    const bends = (limbs: { bend: number }[]): string =>
      limbs.map(({ bend }) => Math.round(bend)).join('/');
    console.log(
      `${exercise.id} key ${key}: elbows ${bends(skeleton.arms)}° knees ${bends(skeleton.legs)}°  ${points.join('  ')}`,
    );
  });
}

async function render(demos: Demo[], out?: string): Promise<void> {
  for (const demo of demos) {
    const started = Date.now();
    if (await renderDemo(demo, out))
      console.log(`${demo.exercise.id} ${((Date.now() - started) / 1000).toFixed(1)} s`);
  }
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, shard: { type: 'string', default: '1/1' } },
  });
  const [command, ...names] = positionals;
  const [shard = 0, shards = 0] = values.shard.split('/').map(Number);
  if (!(shard >= 1 && shard <= shards)) return fail(USAGE);
  const { entries, missing, faults } = await loadLibrary();
  faults.forEach(names.length === 0 ? fail : (fault) => console.warn(fault));
  const demos = (): Demo[] =>
    solved(chosen(entries, names).filter((_, index) => index % shards === shard - 1));

  switch (command) {
    case 'check':
      return check(demos());
    case 'sheet': {
      const shown = demos();
      check(shown);
      return sheets(shown, values.out);
    }
    case 'joints':
      return demos().forEach(printJoints);
    case 'render':
      return render(demos(), values.out);
    case 'missing':
      return missing
        .filter(({ pattern }) => names.length === 0 || names.includes(pattern))
        .forEach(({ id, pattern }) => console.log(`${pattern} ${id}`));
    default:
      return fail(USAGE);
  }
}

main().catch((error: unknown) => fail(reasonOf(error)));

import { readFileSync, writeFileSync } from 'node:fs';
import { filesAt } from './files';

const START = /^__r\(0\);$/m;

/**
 * Starts the app just after its file has run, not from within it. React makes errors as it loads,
 * and under a profiler or the benchmark Chromium would parse the whole file again for their stacks.
 */
export function detachStart(output: string): void {
  const entry = filesAt(output).find(
    (file) => file.endsWith('.js') && START.test(readFileSync(file, 'utf8')),
  );
  if (!entry) throw new Error(`No file in ${output} starts the app. Has Expo changed how it does?`);
  writeFileSync(entry, readFileSync(entry, 'utf8').replace(START, 'queueMicrotask(()=>__r(0));'));
}

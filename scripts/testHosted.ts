import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findPostgres, startPostgres } from './services/postgres';
import { findSeaweed, SEAWEED_PREFIX, startSeaweed } from './services/seaweed';
import { stopServices } from './services/service';

const NO_POSTGRES = `PostgreSQL is missing. Put its initdb on PATH, or on Debian and Ubuntu run:
  sudo apt-get install postgresql`;
const NO_SEAWEED = `SeaweedFS is missing. Put its weed on PATH, or run:
  micromamba create -y -p ./${SEAWEED_PREFIX} -c conda-forge seaweedfs`;

/** Runs the backend's tests, or those that the arguments name, on PostgreSQL and S3. */
async function testHosted(args: string[]): Promise<number> {
  const [postgres, seaweed] = [findPostgres(), findSeaweed()];
  if (!postgres || !seaweed) {
    console.error([!postgres && NO_POSTGRES, !seaweed && NO_SEAWEED].filter(Boolean).join('\n'));
    return 1;
  }
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
  try {
    console.log('Starting PostgreSQL and SeaweedFS…');
    const settings = { ...(await startPostgres(postgres)), ...(await startSeaweed(seaweed)) };
    const namesTests = args.some((argument) => !argument.startsWith('-'));
    const command = ['node_modules/vitest/vitest.mjs', 'run', ...(namesTests ? [] : ['backend'])];
    const tests = spawn(process.execPath, [...command, ...args], {
      env: { ...process.env, ...settings },
      stdio: 'inherit',
      signal: interruption.signal,
    });
    await once(tests, 'exit');
    return tests.exitCode ?? 1;
  } finally {
    await stopServices();
  }
}

void testHosted(process.argv.slice(2)).then((code) => process.exit(code));

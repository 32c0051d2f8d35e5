import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { findFolderOf, freePorts, startService, temporaryFolder } from './service';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  return findFolderOf(
    'initdb',
    versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  );
}

/** PostgreSQL refuses to run as root. */
function ownerOf(folder: string): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const owner = { uid: idOf('-u'), gid: idOf('-g') };
  chownSync(folder, owner.uid, owner.gid);
  return owner;
}

/** Starts an empty PostgreSQL on loopback, and returns the tests' setting for it. */
export async function startPostgres(binFolder: string): Promise<Record<string, string>> {
  const cwd = temporaryFolder('postgres');
  const options = { cwd, ...ownerOf(cwd) };
  const password = randomUUID();
  writeFileSync(path.join(cwd, 'password'), password);
  const setUp = '-D data -U tests --pwfile=password -A scram-sha-256 -E UTF8 --locale=C --no-sync';
  execFileSync(path.join(binFolder, 'initdb'), setUp.split(' '), options);

  const [port] = await freePorts(1);
  const url = `postgres://tests:${password}@127.0.0.1:${port}/postgres`;
  await startService({
    program: path.join(binFolder, 'postgres'),
    args: ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'],
    stopSignal: 'SIGINT',
    async firstUse() {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    },
    ...options,
  });
  return { TEST_DATABASE_URL: url };
}

import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_WITHIN_MS = 90_000;
const RETRY_MS = 200;
const OUTPUT_KEPT = 4000;

/** What has to be undone, in the order that it was done. */
const undoSteps: (() => unknown)[] = [];

export async function stopServices(): Promise<void> {
  for (let step = undoSteps.pop(); step; step = undoSteps.pop()) await step();
}

export function temporaryFolder(name: string): string {
  const folder = mkdtempSync(path.join(tmpdir(), `workout-${name}-`));
  undoSteps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The first folder that has the program, looking in PATH and then in `otherFolders`. */
export function findFolderOf(program: string, otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...otherFolders];
  return folders.find((folder) => existsSync(path.join(folder, program)));
}

export async function freePorts(count: number): Promise<number[]> {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const ports = holders.map((holder) => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return ports;
}

interface Service extends SpawnOptions {
  program: string;
  args: string[];
  stopSignal: NodeJS.Signals;
  /** Tried until it succeeds. */
  firstUse(): Promise<unknown>;
}

/** Resolves once the program is usable. It runs until `stopServices`. */
export async function startService(service: Service): Promise<void> {
  const { program, args, stopSignal, firstUse, ...options } = service;
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'exit');
  undoSteps.push(() => child.kill(stopSignal) && exit);
  let output = '';
  child.stderr.on('data', (chunk: Buffer) => (output = `${output}${chunk}`.slice(-OUTPUT_KEPT)));
  for (const deadline = Date.now() + START_WITHIN_MS; ; await sleep(RETRY_MS)) {
    try {
      return void (await firstUse());
    } catch (cause) {
      const hasEnded = child.exitCode !== null || child.signalCode !== null;
      if (hasEnded || Date.now() > deadline) {
        throw new Error(`${program} did not start:\n${output}`, { cause });
      }
    }
  }
}

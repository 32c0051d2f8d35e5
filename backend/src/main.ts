import { networkInterfaces } from 'node:os';
import { LOCAL_STAFF_EMAIL, readConfig, SetupError, type Config } from './config';
import { startServer, type RunningServer } from './server';
import { loadStarterContent } from './starterContent';

function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

function printLocalHelp({ host }: Config, port: number): void {
  print(`Local mode: sign-in codes appear here. ${LOCAL_STAFF_EMAIL} is staff.`);
  if (host !== '0.0.0.0' && host !== '::') return;
  for (const entry of Object.values(networkInterfaces()).flat()) {
    if (entry?.family === 'IPv4' && !entry.internal) {
      print(`On this network: http://${entry.address}:${port}`);
    }
  }
}

function fail(error: unknown): never {
  console.error(error instanceof SetupError ? `The server can't start.\n${error.message}` : error);
  process.exit(1);
}

// A terminal and a parent process may both pass the same signal on, so repeats are ignored.
function closeOnSignals(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0), fail);
    });
  }
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const server = await startServer({ config, starter: loadStarterContent(), now: Date.now, print });
  closeOnSignals(server);
  print(`Ready at ${server.url}`);
  if (config.mode === 'local') printLocalHelp(config, server.port);
}

main().catch(fail);

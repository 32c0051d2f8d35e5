import { networkInterfaces } from 'node:os';
import { LOCAL_STAFF_EMAIL, type Config } from '../config';
import { startServer } from '../server';
import { loadStarterContent } from '../starterContent';
import type { Print } from './report';

/** After this the process ends even if a database or store that has gone silent holds it up. */
const STOP_WITHIN_MS = 12_000;

function printLocalHelp({ host }: Config, port: number, print: Print): void {
  print(`Local mode: sign-in codes appear here. ${LOCAL_STAFF_EMAIL} is staff.`);
  if (host !== '0.0.0.0' && host !== '::') return;
  for (const entry of Object.values(networkInterfaces()).flat()) {
    if (entry?.family === 'IPv4' && !entry.internal) {
      print(`On this network: http://${entry.address}:${port}`);
    }
  }
}

// A terminal and a parent process may both pass the same signal on, so repeats are ignored.
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves until the process is asked to stop, and then ends it. */
export async function serve(config: Config, print: Print): Promise<void> {
  const server = await startServer({ config, starter: loadStarterContent(), now: Date.now, print });
  const stopping = stopSignal();
  print(`Ready at ${server.url}`);
  if (config.mode === 'local') printLocalHelp(config, server.port, print);
  await stopping;
  setTimeout(() => process.exit(1), STOP_WITHIN_MS);
  await server.close();
  process.exit(0);
}

import { runCommand } from './commands/run';
import { reasonOf, SetupError } from './config';
import { storageFaultOf } from './db/faults';
import { ApiError } from './errors';

function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Only a fault in this program is shown with its stack. */
function describe(error: unknown): unknown {
  if (error instanceof SetupError) return error.message;
  const isSystemError = error instanceof Error && 'syscall' in error;
  const isOutside = isSystemError || error instanceof ApiError || storageFaultOf(error);
  return isOutside ? reasonOf(error) : error;
}

// A log on a full disk, or one whose reader has gone, must not end the server.
process.stdout.on('error', () => undefined);

runCommand(process.argv.slice(2), process.env, print).catch((error: unknown) => {
  console.error(describe(error));
  process.exit(1);
});

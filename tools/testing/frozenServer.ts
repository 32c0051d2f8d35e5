import type { ServerProcess } from './serverProcess';

/** Windows has no signal that suspends a process. */
export const CAN_FREEZE = process.platform !== 'win32';

/**
 * The server takes connections and answers none. Holding requests in the browser would not do:
 * that turns its cache off, and every visit then looks like a reload.
 */
export async function whileFrozen<Result>(
  server: ServerProcess,
  work: () => Promise<Result>,
): Promise<Result> {
  process.kill(server.pid, 'SIGSTOP');
  try {
    return await work();
  } finally {
    process.kill(server.pid, 'SIGCONT');
  }
}

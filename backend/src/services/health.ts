import { readInstallation } from '../db/installation';
import { unavailable } from '../errors';
import type { Context } from './context';

// A database that has silently gone would otherwise keep the answer waiting for minutes.
const PATIENCE_MS = 3000;

function timeOut(): Promise<never> {
  return new Promise((_resolve, reject) => {
    setTimeout(() => reject(new Error('It did not answer in time.')), PATIENCE_MS).unref();
  });
}

/** Leaves out the media store and mail, whose outage should not take every server out of service. */
export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await Promise.race([readInstallation(db), timeOut()]).catch((cause: unknown) => {
    throw unavailable('The database', cause);
  });
  return { status: 'ok' };
}

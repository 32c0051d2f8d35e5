import { readInstallation } from '../db/installation';
import { unavailable } from '../errors';
import type { Context } from './context';

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await readInstallation(db).catch((cause: unknown) => {
    throw unavailable('The database', cause);
  });
  return { status: 'ok' };
}

import type { Queries } from '../db/schema';
import type { CopiedFiles } from './copyFiles';

const KEYS_SHOWN = 10;

export type Print = (line: string) => void;

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export async function countAccounts(db: Queries): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export function describeAccounts(accounts: number): string {
  return counted(accounts, 'account');
}

export function describeUploads({ count }: CopiedFiles): string {
  return counted(count, 'upload');
}

export function describeMissing(keys: readonly string[], place: string): string {
  const heading = `${place} lacks ${counted(keys.length, 'upload')} that the database lists:`;
  const more = keys.length > KEYS_SHOWN ? [`and ${keys.length - KEYS_SHOWN} more`] : [];
  return [heading, ...keys.slice(0, KEYS_SHOWN), ...more].join('\n  ');
}

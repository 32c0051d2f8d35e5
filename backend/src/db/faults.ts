export type StorageFault = 'full' | 'unreachable' | 'conflict';

// Node's and SQLite's codes are names; PostgreSQL's are five characters, grouped by the first two.
const CODES: [StorageFault, RegExp][] = [
  ['full', /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/],
  ['conflict', /^(SQLITE_CONSTRAINT_(FOREIGNKEY|UNIQUE|PRIMARYKEY)|2350[35])$/],
  ['unreachable', /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/],
  ['unreachable', /^SQLITE_(BUSY|LOCKED|IOERR|CANTOPEN|READONLY)/],
  ['unreachable', /^((08|40|53|57|58)...|25006|25P03)$/],
];

// pg gives these no code.
const LOST_CONNECTION = /Connection terminated|timeout exceeded when trying|is not queryable/;

/** Tells trouble with the database or the disk from a fault in this program. */
export function storageFaultOf(error: unknown): StorageFault | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  const known = CODES.find(([, pattern]) => pattern.test(code));
  return known?.[0] ?? (LOST_CONNECTION.test(error.message) ? 'unreachable' : null);
}

import { emailSchema } from '#domain';
import { SetupError, type Config } from '../config';
import { newUserRow } from '../services/users';
import { databasePlace, prepareDatabase } from '../storage';
import { openAsItIs, withDatabase } from './databases';
import type { Print } from './report';

function readEmail(text: string): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new SetupError(`"${text}" is not an email address.`);
  return email;
}

/** An address without an account gets one, which its owner finds on first signing in. */
export async function addStaff(config: Config, address: string, print: Print): Promise<void> {
  const email = readEmail(address);
  const asNamed = { config: { ...config, staffEmails: new Set([email]) }, now: Date.now };
  await withDatabase(prepareDatabase(config), (db) =>
    db
      .insertInto('users')
      .values({ ...newUserRow(asNamed, email), role: 'staff' })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ role: 'staff' }))
      .execute(),
  );
  print(`${email} is now staff in the database ${databasePlace(config)}.`);
}

export async function removeStaff(config: Config, address: string, print: Print): Promise<void> {
  const email = readEmail(address);
  const { numUpdatedRows } = await withDatabase(openAsItIs(config), (db) =>
    db
      .updateTable('users')
      .set({ role: 'member' })
      .where('email', '=', email)
      .where('role', '=', 'staff')
      .executeTakeFirstOrThrow(),
  );
  if (config.staffEmails.has(email)) {
    throw new SetupError(`${email} stays staff while STAFF_EMAILS or local mode names it.`);
  }
  if (numUpdatedRows === 0n) throw new SetupError(`${email} is not staff.`);
  print(`${email} is no longer staff.`);
}

export async function listStaff(config: Config, print: Print): Promise<void> {
  const rows = await withDatabase(openAsItIs(config), (db) =>
    db.selectFrom('users').select('email').where('role', '=', 'staff').execute(),
  );
  const lines = [
    ...rows.flatMap(({ email }) => (email && !config.staffEmails.has(email) ? [email] : [])),
    ...[...config.staffEmails].map((email) => `${email} (by the settings)`),
  ];
  print(lines.sort().join('\n') || 'Nobody is staff yet.');
}

import { createPrivateKey } from 'node:crypto';
import { isIP } from 'node:net';
import path from 'node:path';
import * as z from 'zod';
import { emailSchema } from '#domain';

export const LOCAL_STAFF_EMAIL = 'coach@example.com';

export interface S3Config {
  /** The bucket's address; a key is added to its end. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface AppleConfig {
  url: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface Config {
  mode: 'local' | 'production';
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
  databaseUrl: string | null;
  staffEmails: ReadonlySet<string>;
  trustedProxies: string[];
  logLevel: string;
  mail: { url: string; from: string } | null;
  s3: S3Config | null;
  apple: AppleConfig | null;
}

/** A fault that the operator can mend. It is shown as it is, without a stack. */
export class SetupError extends Error {}

/** The words of an error and of its causes. Some network errors have only a code. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const reason = error.message || ('code' in error ? String(error.code) : error.name);
  return error.cause ? `${reason} (${reasonOf(error.cause)})` : reason;
}

const MAIL_SETTINGS = ['SMTP_URL', 'MAIL_FROM'] as const;
const S3_SETTINGS = ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
const APPLE_SETTINGS = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  return z
    .url({ protocol, error: `must be an address such as ${example}` })
    .overwrite((url) => url.replace(/\/+$/, ''));
}

function commaList(item: z.ZodType<string, string>, error: string): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((entries) => entries.every((entry) => item.safeParse(entry).success), error)
    .pipe(z.array(item));
}

function isProxyAddress(entry: string): boolean {
  const isRange = z.union([z.cidrv4(), z.cidrv6()]).safeParse(entry).success;
  return isRange || isIP(entry) > 0 || ['loopback', 'linklocal', 'uniquelocal'].includes(entry);
}

function isSigningKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const PORT_ERROR = 'must be a whole number from 0 to 65535';

const settingsSchema = z.object({
  APP_MODE: z.enum(['local', 'production'], 'must be local or production').default('production'),
  HOST: z.string().optional(),
  PORT: z.coerce
    .number(PORT_ERROR)
    .refine((port) => Number.isInteger(port) && port >= 0 && port <= 65_535, PORT_ERROR)
    .default(3000),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default('dist'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
    .optional(),
  STAFF_EMAILS: commaList(emailSchema, 'must be email addresses, separated by commas'),
  TRUST_PROXY: commaList(
    z.string().refine(isProxyAddress),
    "must be your proxies' addresses or ranges, such as 10.0.0.0/8, separated by commas",
  ),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }).optional(),
  S3_URL: address(/^https?$/, 'https://s3.example.com/bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  APPLE_URL: address(/^https?$/, 'https://appleid.apple.com').default('https://appleid.apple.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isSigningKey, 'must be the text of the .p8 key file from Apple')
    .optional(),
});
type Settings = z.infer<typeof settingsSchema>;

function missingSettings(given: Record<string, unknown>, needsMail: boolean): string[] {
  const problems = [MAIL_SETTINGS, S3_SETTINGS, APPLE_SETTINGS].flatMap((group) => {
    const present = group.find((name) => name in given);
    const absent = group.filter((name) => !(name in given));
    return present ? absent.map((name) => `${name} must be set, since ${present} is.`) : [];
  });
  if (needsMail && (given.APP_MODE ?? 'production') === 'production' && !given.SMTP_URL) {
    problems.push(
      'Production mode emails sign-in codes, so it needs SMTP_URL and MAIL_FROM. To try the app without mail, set APP_MODE=local.',
    );
  }
  return problems;
}

function s3From(settings: Settings): S3Config | null {
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secret } = settings;
  if (!url || !accessKeyId || !secret) return null;
  return { url, region: settings.S3_REGION, accessKeyId, secretAccessKey: secret };
}

function appleFrom(settings: Settings): AppleConfig | null {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId } = settings;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (!clientId || !teamId || !keyId || !privateKey) return null;
  return { url: settings.APPLE_URL, clientId, teamId, keyId, privateKey };
}

/** Throws a `SetupError` that lists every problem. An empty variable counts as unset. */
export function readConfig(
  environment: Record<string, string | undefined>,
  { needsMail = true } = {},
): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: settings, error } = settingsSchema.safeParse(given);
  const invalid = error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`) ?? [];
  const problems = [...invalid, ...missingSettings(given, needsMail)];
  if (!settings || problems.length > 0) throw new SetupError(problems.join('\n'));

  const isLocal = settings.APP_MODE === 'local';
  const { SMTP_URL: url, MAIL_FROM: from } = settings;
  return {
    mode: settings.APP_MODE,
    host: settings.HOST ?? (isLocal ? '127.0.0.1' : '0.0.0.0'),
    port: settings.PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    webDir: path.resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL ?? null,
    staffEmails: new Set([...settings.STAFF_EMAILS, ...(isLocal ? [LOCAL_STAFF_EMAIL] : [])]),
    trustedProxies: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
    mail: !isLocal && url && from ? { url, from } : null,
    s3: s3From(settings),
    apple: appleFrom(settings),
  };
}

import * as z from 'zod';
import { idSchema, instantSchema, requiredText } from '../primitives';

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .max(254, 'tooLong:254')
  .pipe(z.email('invalidEmail'));

/** Six digits; spaces and dashes, as people paste them, are dropped. */
export const signInCodeSchema = z
  .string('required')
  .max(40, 'invalidCode')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'invalidCode');

export const displayNameSchema = requiredText(40).regex(/^[^@]*$/, 'nameLooksLikeEmail');

/** What a member is called until they choose a name. */
export function startingName(number: number): string {
  return `Member ${number}`;
}

export function isStartingName(displayName: string): boolean {
  return /^Member \d+$/.test(displayName);
}

export const userSchema = z.object({
  id: idSchema,
  /** Null when Apple shared none. */
  email: z.string().nullable(),
  role: z.enum(['member', 'staff']),
  displayName: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const PRODUCTS = ['monthly', 'annual'] as const;
export type Product = (typeof PRODUCTS)[number];

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  product: z.enum(PRODUCTS).nullable(),
  expiresAt: instantSchema.nullable(),
  /** Set once the member's one trial has started. */
  trialEndsAt: instantSchema.nullable(),
  /** False once cancelled, and where nothing was bought. */
  renews: z.boolean(),
  /** When full access last began. */
  openedAt: instantSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** What sign-in and `GET /api/me` tell the app about the member and the server. */
export const accountSchema = z.object({
  user: userSchema,
  entitlement: entitlementSchema,
  /** `local` has the spec's stand-in store; `trialOnly` is production with no store adapter. */
  billing: z.enum(['local', 'trialOnly']),
});
export type Account = z.infer<typeof accountSchema>;

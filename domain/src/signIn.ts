import * as z from 'zod';
import { accountSchema, displayNameSchema, emailSchema, signInCodeSchema } from './member/account';
import { optionalText, requiredText } from './primitives';

export const SIGN_IN_CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeReplySchema = z.object({ delivery: z.enum(['terminal', 'email']) });
export type CodeReply = z.infer<typeof codeReplySchema>;

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const appleSignInSchema = z.object({
  identityToken: requiredText(8000),
  /** Random and used once. Apple is given its SHA-256 in hex; the server is given it as it is. */
  nonce: requiredText(200),
  /** Lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: optionalText(1000).nullish(),
  /** Apple shares the name on the first sign-in only. */
  givenName: optionalText(200).nullish(),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

export const signInReplySchema = accountSchema.extend({ token: z.string() });
export type SignInReply = z.infer<typeof signInReplySchema>;

export const signInMethodsSchema = z.object({ apple: z.boolean() });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const accountUpdateSchema = z.object({ displayName: displayNameSchema });

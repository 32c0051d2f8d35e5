import {
  appleSignInSchema,
  codeReplySchema,
  codeRequestSchema,
  signInMethodsSchema,
  signInReplySchema,
  verifyRequestSchema,
} from '#domain';
import { NO_CONTENT, sendNoContent, type Api } from '../http/api';
import { callerOf } from '../http/guard';
import { RATE_LIMITS } from '../http/rateLimits';
import { signInWithApple } from '../services/appleSignIn';
import type { Context } from '../services/context';
import { sendSignInCode, signInWithCode } from '../services/emailSignIn';
import { revokeToken } from '../services/tokens';

export function authRouter(api: Api, context: Context): void {
  const signingIn = { access: 'anyone', rateLimit: RATE_LIMITS.signIn } as const;

  api.get(
    '/auth/methods',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The ways to sign in besides email',
        response: { 200: signInMethodsSchema },
      },
    },
    async () => ({ apple: context.apple !== null }),
  );

  api.post(
    '/auth/code',
    {
      config: signingIn,
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: { 200: codeReplySchema },
      },
    },
    ({ body }) => sendSignInCode(context, body.email),
  );

  api.post(
    '/auth/verify',
    {
      config: signingIn,
      schema: {
        summary: 'Sign in with a code, creating the account if it is new',
        body: verifyRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    ({ body }) => signInWithCode(context, body.email, body.code),
  );

  api.post(
    '/auth/apple',
    {
      config: signingIn,
      schema: {
        summary: "Sign in with Apple's identity token",
        body: appleSignInSchema,
        response: { 200: signInReplySchema },
      },
    },
    ({ body }) => signInWithApple(context, body),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'member' },
      schema: { summary: 'Revoke this token', response: NO_CONTENT },
    },
    async (request, reply) => {
      await revokeToken(context, callerOf(request));
      return sendNoContent(reply);
    },
  );
}

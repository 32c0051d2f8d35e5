import type { Account, AppleSignIn, CodeReply, SignInMethods, SignInReply } from '#domain';
import { http } from './client';

export async function requestSignInCode(email: string): Promise<CodeReply> {
  return (await http.post<CodeReply>('/auth/code', { email })).data;
}

export async function verifySignInCode(email: string, code: string): Promise<SignInReply> {
  return (await http.post<SignInReply>('/auth/verify', { email, code })).data;
}

export async function revokeToken(): Promise<void> {
  await http.post('/auth/sign-out');
}

let askedTogether: Promise<Account> | null = null;

/** Calls made in one go share a request: a refresh asks for itself and for the billing adapter. */
export function fetchAccount(): Promise<Account> {
  askedTogether ??= http.get<Account>('/me').then(({ data }) => data);
  queueMicrotask(() => (askedTogether = null));
  return askedTogether;
}

export async function fetchSignInMethods(): Promise<SignInMethods> {
  return (await http.get<SignInMethods>('/auth/methods')).data;
}

export async function verifyAppleSignIn(proof: AppleSignIn): Promise<SignInReply> {
  return (await http.post<SignInReply>('/auth/apple', proof)).data;
}

export async function renameAccount(displayName: string): Promise<Account> {
  return (await http.patch<Account>('/me', { displayName })).data;
}

export async function eraseAccount(): Promise<void> {
  await http.delete('/me');
}

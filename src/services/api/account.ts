import type { Account, CodeReply, SignInReply } from '#domain';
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

export async function fetchAccount(): Promise<Account> {
  return (await http.get<Account>('/me')).data;
}

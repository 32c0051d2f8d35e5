import { randomUUID } from 'node:crypto';
import {
  type Change,
  type FoodRestrictions,
  nextStamp,
  type Profile,
  type PullReply,
  type PushReply,
  type SignInReply,
  SOLE_RECORD_ID,
} from '#domain';
import type { ServerProcess } from './serverProcess';

export const STAFF_EMAIL = 'coach@example.com';

export const BEGINNER_AT_HOME: Profile = {
  goal: 'strength',
  level: 'beginner',
  location: 'home',
  equipment: [],
  householdSize: 2,
  units: 'metric',
  reminderTime: null,
  timeZone: 'UTC',
  targetWeightKg: null,
  sex: null,
  birthYear: null,
  heightCm: null,
  activity: null,
  pregnantOrBreastfeeding: false,
};

async function callApi<Reply>(
  url: string,
  method: string,
  body?: unknown,
  token?: string,
): Promise<Reply> {
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`);
  return (text ? JSON.parse(text) : undefined) as Reply;
}

/** A signed-in member who talks to the API directly, to set a test up or to check its result. */
export class ApiMember {
  constructor(
    private readonly server: ServerProcess,
    readonly signIn: SignInReply,
  ) {}

  /** `path` is relative to `/api`. Any reply but a 2xx throws. */
  call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    return callApi(`${this.server.url}/api${path}`, method, body, this.signIn.token);
  }

  async save(type: string, id: string, data: Change['data']): Promise<void> {
    const changes = [{ type, id, data, stamp: nextStamp(null, Date.now(), 'test') }];
    const [result] = (await this.call<PushReply>('POST', '/sync/push', { changes })).results;
    if (result?.outcome !== 'stored') throw new Error(JSON.stringify(result));
  }

  /** The records of one type as the server holds them. */
  async records(type: string): Promise<Record<string, unknown>[]> {
    let page = await this.call<PullReply>('GET', '/sync/pull');
    const changes = [...page.changes];
    while (page.more) {
      page = await this.call('GET', `/sync/pull?cursor=${encodeURIComponent(page.cursor)}`);
      changes.push(...page.changes);
    }
    return changes.flatMap(({ id, data, ...change }) =>
      change.type === type && data ? [{ ...data, id }] : [],
    );
  }
}

export interface MemberOptions {
  email?: string;
  access?: 'none' | 'trial' | 'expired';
  /** Null leaves the member before onboarding. */
  profile?: Partial<Profile> | null;
  restrictions?: Partial<FoodRestrictions>;
}

export function newEmail(): string {
  return `member-${randomUUID()}@example.com`;
}

/** By default an onboarded beginner on a trial, who has not started a plan. */
export async function createMember(
  server: ServerProcess,
  { email = newEmail(), access = 'trial', profile = {}, restrictions }: MemberOptions = {},
): Promise<ApiMember> {
  const [code] = await Promise.all([
    server.nextCodeFor(email),
    callApi(`${server.url}/api/auth/code`, 'POST', { email }),
  ]);
  const reply = await callApi<SignInReply>(`${server.url}/api/auth/verify`, 'POST', {
    email,
    code,
  });
  const member = new ApiMember(server, reply);
  if (access !== 'none') {
    reply.entitlement = await member.call('POST', '/billing/local/purchase', {
      product: 'monthly',
    });
  }
  if (access === 'expired') reply.entitlement = await member.call('POST', '/billing/local/expire');
  if (profile) {
    await member.save('profile', SOLE_RECORD_ID, { ...BEGINNER_AT_HOME, ...profile });
    const food = { dietPref: 'none', allergens: [], ...restrictions };
    await member.save('foodRestrictions', SOLE_RECORD_ID, food);
  }
  return member;
}

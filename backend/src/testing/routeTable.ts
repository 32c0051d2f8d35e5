import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS, type UploadTicket } from '#domain';
import type { Access } from '../http/guard';
import { mustExist, plainPicture, upload, weighIn, writePost } from './samples';
import { newEmail, realContent, type TestMember } from './testServer';

/** A well-formed request to one route. Ids in it name things that belong to `owner`. */
export interface RouteCase {
  method: string;
  /** As OpenAPI lists it, without `/api`. */
  pattern: string;
  route: string;
  access: Access;
  body?: unknown;
  /** Who besides the owner gets past the route's own check. */
  shared?: 'withNobody' | 'withStaff';
}

type Row = [access: Access, request: string, body?: unknown, shared?: RouteCase['shared']];

function contentRows(): Row[] {
  return CONTENT_KINDS.flatMap((kind): Row[] => {
    const item = mustExist(realContent()[kind][0]);
    const url = `/staff/content/${kind}`;
    return [
      ['member', `GET /${kind}`],
      ['staff', `GET ${url}`],
      ['staff', `PUT ${url}/{id=${item.id}}`, item],
      ['staff', `POST ${url}/{id=${item.id}}/publish`, {}],
      ['staff', `DELETE ${url}/{id=${item.id}}/draft`],
      ['staff', `POST ${url}/{id=${item.id}}/withdraw`],
    ];
  });
}

async function communityRows(owner: TestMember): Promise<Row[]> {
  const postId = (await writePost(owner)).id;
  const post = `/posts/{id=${postId}}`;
  const commentId = randomUUID();
  await owner.post(`/posts/${postId}/comments`, { id: commentId, body: 'Same here' });
  const thread = `/staff/support/{userId=${owner.user.id}}`;
  const upTo = new Date().toISOString();
  return [
    ['member', 'GET /posts'],
    ['subscriber', 'POST /posts', { body: 'Hello', photoKey: null }],
    ['member', `GET ${post}`],
    ['subscriber', `PUT ${post}/like`],
    ['subscriber', `DELETE ${post}/like`],
    ['subscriber', `POST ${post}/reports`, { reason: 'spam' }],
    ['member', `GET ${post}/comments`],
    ['subscriber', `POST ${post}/comments`, { body: 'Well done' }],
    ['member', `DELETE ${post}/comments/{commentId=${commentId}}`, undefined, 'withStaff'],
    ['staff', 'GET /staff/reports'],
    ['staff', `POST /staff${post}/hide`],
    ['staff', `POST /staff${post}/restore`],
    ['member', `DELETE ${post}`, undefined, 'withStaff'],
    ['member', 'GET /support/messages'],
    ['member', 'POST /support/messages', { body: 'A question', imageKey: null }],
    ['member', 'POST /support/read', { upTo }],
    ['member', 'GET /support/unread'],
    ['staff', 'GET /staff/support'],
    ['staff', `GET ${thread}/messages`],
    ['staff', `POST ${thread}/messages`, { body: 'An answer' }],
    ['staff', `POST ${thread}/read`, { upTo }],
    ['staff', 'GET /staff/summary'],
  ];
}

async function memberRows(owner: TestMember): Promise<Row[]> {
  const picture = await plainPicture().png().toBuffer();
  const request = { kind: 'progress', size: picture.length };
  const { body: ticket } = await owner.post<UploadTicket>('/media', request);
  return [
    ['anyone', 'GET /health'],
    ['anyone', 'GET /openapi.json'],
    ['anyone', 'GET /auth/methods'],
    ['anyone', 'POST /auth/code', { email: newEmail() }],
    ['anyone', 'POST /auth/verify', { email: newEmail(), code: '123456' }],
    ['anyone', 'POST /auth/apple', { identityToken: 'a.b.c', nonce: 'once' }],
    ['member', 'GET /me'],
    ['member', 'PATCH /me', { displayName: 'New name' }],
    ['member', 'GET /me/export'],
    ['member', 'GET /me/export.zip'],
    ['member', 'POST /sync/push', { changes: [weighIn()] }],
    ['member', 'GET /sync/pull'],
    ['member', 'POST /media', request],
    ['member', `PUT /media/{*=${ticket.key}}`, picture, 'withNobody'],
    ['member', `GET /media/{*=${await upload(owner, 'progress')}}`, undefined, 'withNobody'],
    ['staff', 'POST /staff/entitlements', { email: owner.email, days: 30 }],
  ];
}

/** These change the caller's own access, so they come last. */
const FINAL_ROWS: Row[] = [
  ['member', 'POST /billing/trial', { product: 'monthly' }],
  ['member', 'POST /billing/local/purchase', { product: 'annual' }],
  ['member', 'POST /billing/local/restore'],
  ['member', 'POST /billing/local/cancel'],
  ['member', 'POST /billing/local/expire'],
  ['member', 'POST /auth/sign-out'],
  ['member', 'DELETE /me'],
];

/** Every route, written out apart from the routers so that each checks the other. */
export async function routeTable(owner: TestMember): Promise<RouteCase[]> {
  const rows = [...(await memberRows(owner)), ...(await communityRows(owner)), ...contentRows()];
  return [...rows, ...FINAL_ROWS].map(([access, request, body, shared]) => {
    const [method = '', template = ''] = request.split(' ');
    const pattern = template.replace(/=[^}]+/g, '');
    const route = template.replace(/\{[^=]+=([^}]+)\}/g, '$1');
    return { method, pattern, route, access, body, shared };
  });
}

import type { FastifyRequest } from 'fastify';
import { hasFullAccess } from '#domain';
import { forbidden, notSignedIn, subscriptionRequired } from '../errors';
import type { Context } from '../services/context';
import { findCaller, type Caller } from '../services/tokens';
import type { Api } from './api';

/** A `member` is anyone signed in; a `subscriber` has a trial, a subscription or a staff role. */
export type Access = 'anyone' | 'member' | 'subscriber' | 'staff';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export async function authenticate(context: Context, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await findCaller(context, token));
  if (!caller) throw notSignedIn();
  return caller;
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw notSignedIn();
  return request.caller;
}

/** Checks access before a body is read. A route that declares none stops the server starting. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not declare who may call it.`);
    if (access === 'anyone') return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      const caller = await authenticate(context, request);
      request.caller = caller;
      if (access === 'staff' && caller.user.role !== 'staff') {
        throw forbidden('Only the coach team can do this.');
      }
      if (access === 'subscriber' && !hasFullAccess(caller, context.now())) {
        throw subscriptionRequired();
      }
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}

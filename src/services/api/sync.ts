import type { PullReply, PushReply } from '#domain';
import type { SyncTransport } from '../sync/transport';
import { http } from './client';

export const syncTransport: SyncTransport = {
  push: async (changes) => (await http.post<PushReply>('/sync/push', { changes })).data,
  pull: async (cursor) => (await http.get<PullReply>('/sync/pull', { params: { cursor } })).data,
};

import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { http } from './api/client';
import { saveZipDownload } from './saveDownload.web';

const TIMEOUT_MS = 1500;

vi.mock('./api/serverUrl', () => ({ SERVER_URL: '' }));
vi.mock('./api/client', async (original) => ({
  ...(await original<object>()),
  REQUEST_TIMEOUT_MS: 1500,
}));

/** Saves what `answer` sends, and resolves with the saved text. */
async function saveFrom(answer: (reply: ServerResponse) => unknown): Promise<string> {
  const server = createServer((_request, reply) => void answer(reply));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  Object.assign(http.defaults, { baseURL, timeout: TIMEOUT_MS, adapter: 'fetch' });
  const link = { href: '', click: vi.fn() };
  vi.stubGlobal('document', { createElement: () => link });
  await saveZipDownload('/file.zip', 'file.zip');
  expect(link.click).toHaveBeenCalledOnce();
  return (await fetch(link.href)).text();
}

it('outlasts the request timeout while bytes keep coming', async () => {
  const saved = await saveFrom(async (reply) => {
    for (const letter of 'abcdefghij') await pause(TIMEOUT_MS / 7, reply.write(letter));
    reply.end();
  });
  expect(saved).toBe('abcdefghij');
});

it('gives up when they stop', async () => {
  await expect(saveFrom((reply) => reply.write('a'))).rejects.toMatchObject({ code: 'timeout' });
});

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export interface Relay {
  /** The given URL, leading through the relay. */
  url: string;
  /** Drops every connection, and each new one until `mend`. */
  cut(): void;
  /** Passes requests on, and drops each connection as its reply begins, until `mend`. */
  loseReplies(): void;
  /** Accepts connections and passes nothing on, not even their end, until `mend`. */
  fallSilent(): void;
  mend(): void;
}

/** Stands before one of the tests' servers, as a network that can fail. */
export async function startRelay(serverUrl: string): Promise<Relay> {
  const url = new URL(serverUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: 'whole' | 'cut' | 'losingReplies' | 'silent' = 'whole';
  const server = createServer((near) => {
    if (state === 'cut') return void near.destroy();
    const far = connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
    near.on('data', (chunk) => state === 'silent' || far.write(chunk));
    far.on('data', (chunk) => {
      if (state === 'losingReplies') near.destroy();
      else if (state !== 'silent') near.write(chunk);
    });
    near.on('close', () => state === 'silent' || far.end());
    far.on('close', () => state === 'silent' || near.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const cut = (): void => {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(async () => {
    cut();
    await once(server.close(), 'close');
  });
  return {
    url: url.toString().replace(/\/$/, ''),
    cut,
    loseReplies: () => void (state = 'losingReplies'),
    fallSilent: () => void (state = 'silent'),
    mend: () => void (state = 'whole'),
  };
}

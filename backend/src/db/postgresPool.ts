import type { Socket } from 'node:net';
import type { Pool, PoolClient, PoolConfig } from 'pg';

/** With the wait for an answer, this keeps a request well inside the 15 s that the app allows it. */
const CONNECT_TIMEOUT_MS = 5000;
const ANSWER_TIMEOUT_MS = 5000;
/** The system's default is two hours, for which a query on a lost link would wait. */
const PROBE_SILENCE_AFTER_MS = 10_000;

/** PostgreSQL gives up first, so that no work or lock outlives the request that it was for. */
const SERVER_SIDE_LIMITS: PoolConfig = {
  statement_timeout: ANSWER_TIMEOUT_MS - 1000,
  idle_in_transaction_session_timeout: ANSWER_TIMEOUT_MS,
};

function socketOf(client: PoolClient): Socket {
  return client.connection.stream as Socket;
}

/**
 * Not pg's `query_timeout`, which hands the connection back to the pool still waiting for its
 * answer, and perhaps inside a transaction.
 */
function dropSilentConnections(pool: Pool): void {
  pool.on('connect', (client) => {
    const socket = socketOf(client);
    socket.on('timeout', () => {
      const silence = new Error('The database did not answer in time.');
      socket.destroy(Object.assign(silence, { code: 'ETIMEDOUT' }));
    });
  });
  pool.on('acquire', (client) => socketOf(client).setTimeout(ANSWER_TIMEOUT_MS));
  pool.on('release', (_error, client) => socketOf(client).setTimeout(0));
}

export async function createPool(connectionString: string, timeLimits: boolean): Promise<Pool> {
  // Loaded here, so that a server on SQLite doesn't hold it in memory.
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_SILENCE_AFTER_MS,
    ...(timeLimits && SERVER_SIDE_LIMITS),
  });
  if (timeLimits) dropSilentConnections(pool);
  // A dropped connection fails its query and is replaced. Unheard, the event would end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

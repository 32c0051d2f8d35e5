import type { ErrorReply } from '#domain';

export interface TestReply<Body> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** The parsed JSON, if it is JSON. */
  body: Body;
  error: ErrorReply['error'] | undefined;
}

type Headings = Record<string, string>;
type Read = <Body = unknown>(route: string, headers?: Headings) => Promise<TestReply<Body>>;
type Write = <Body = unknown>(
  route: string,
  body?: unknown,
  headers?: Headings,
) => Promise<TestReply<Body>>;

/** Routes are given without `/api`. A Buffer is sent as it is, and any other body as JSON. */
export interface TestClient {
  get: Read;
  delete: Read;
  post: Write;
  put: Write;
  patch: Write;
  send<Body = unknown>(
    method: string,
    route: string,
    body?: unknown,
    headers?: Headings,
  ): Promise<TestReply<Body>>;
}

export function createClient(origin: () => string, token?: string): TestClient {
  const send: TestClient['send'] = async (method, route, body, headers) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(`${origin()}/api${route}`, {
      method,
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(isJson ? { 'content-type': 'application/json' } : {}),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const parsed = hasJson ? JSON.parse(bytes.toString()) : undefined;
    const { status } = response;
    return { status, headers: response.headers, bytes, body: parsed, error: parsed?.error };
  };
  return {
    send,
    get: (route, headers) => send('GET', route, undefined, headers),
    delete: (route, headers) => send('DELETE', route, undefined, headers),
    post: (route, body, headers) => send('POST', route, body, headers),
    put: (route, body, headers) => send('PUT', route, body, headers),
    patch: (route, body, headers) => send('PATCH', route, body, headers),
  };
}

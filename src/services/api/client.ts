import { create, isAxiosError, isCancel } from 'axios';
import { ApiError } from './apiError';
import { SERVER_URL } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 15_000;
export const API_URL = `${SERVER_URL}/api`;

interface ErrorReply {
  error?: { code: string; message: string; fields?: Record<string, string> };
}

interface Credentials {
  token: string;
  onRejected: () => void;
}

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

export function authHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** Paths are relative to `/api`. Every failure but a cancellation is an `ApiError`. */
export const http = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

// Synchronous, so that a request carries the token of the account that made it.
http.interceptors.request.use(
  (request) => {
    request.headers.set(authHeaders(), false);
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (failure: unknown) => {
  if (isCancel(failure) || !isAxiosError<ErrorReply | undefined>(failure)) throw failure;
  const { response, config } = failure;
  if (!response) {
    throw new ApiError(failure.code === 'ECONNABORTED' ? 'timeout' : 'offline', failure.message);
  }
  // A late 401 for an earlier token must not end the sign-in that followed it.
  if (response.status === 401 && config?.headers.Authorization === authHeaders().Authorization) {
    credentials?.onRejected();
  }
  const { code = 'unavailable', message = failure.message, fields } = response.data?.error ?? {};
  throw new ApiError(code, message, response.status, fields);
});

import { ApiError } from '../errors';
import type { Api } from './api';

export const JSON_BODY_LIMIT = 256 * 1024;
const LONGEST_LIST = 2000;
const DEEPEST_NESTING = 16;

// Validation reports on every element, so a huge list of wrong ones would stall the server.
function isOversized(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  if (depth > DEEPEST_NESTING || children.length > LONGEST_LIST) return true;
  return children.some((child) => isOversized(child, depth + 1));
}

/** Reads JSON bodies. An empty body of any type counts as none, as HTTP clients label it freely. */
export function parseJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    void parseJson(request, bytes.toString(), (error, body: unknown) => {
      if (error || !isOversized(body, 1)) return done(error, body);
      const limits = `${LONGEST_LIST} items in a list and ${DEEPEST_NESTING} levels`;
      done(new ApiError(400, 'tooComplex', `JSON may have at most ${limits}.`));
    });
  });
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    done(new ApiError(415, 'unsupportedType', 'Send the body as application/json.'));
  });
}

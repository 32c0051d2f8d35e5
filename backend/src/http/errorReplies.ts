import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ErrorReply } from '#domain';
import { storageFaultOf, type StorageFault } from '../db/faults';
import { ApiError, invalidInput, unavailable } from '../errors';
import { sendJson } from './api';

const STORAGE_ERRORS: Record<StorageFault, (cause: Error) => ApiError> = {
  full: (cause) =>
    new ApiError(507, 'storageFull', 'The server is out of space. Nothing was saved.', { cause }),
  unreachable: (cause) => unavailable('The database', cause),
  conflict: () => new ApiError(409, 'conflict', 'Something it needs has just changed. Try again.'),
};

/** Refusals by Fastify and its plugins, which carry a status but none of our codes. */
const CODE_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedType',
  416: 'badRange',
};

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(413, 'tooLarge', `The request is larger than ${limit} bytes.`);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidInput(
      error.validation.map((issue) => ({
        path: issue.instancePath.split('/').filter(Boolean),
        message: issue.message ?? 'invalid',
      })),
    );
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, CODE_BY_STATUS[statusCode] ?? 'badRequest', message);
  }
  const fault = storageFaultOf(error);
  if (fault) return STORAGE_ERRORS[fault](error);
  return new ApiError(500, 'internal', 'Something went wrong on the server.', { cause: error });
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields, cause } = toApiError(error, request);
  if (statusCode >= 500)
    request.log.error({ err: cause, route: request.routeOptions.url }, message);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(statusCode).header('cache-control', 'no-store').removeHeader('content-encoding');
  sendJson(reply, JSON.stringify({ error: { code, message, fields } } satisfies ErrorReply));
}

import { describeIssues, issuesByField, type FieldIssue } from '#domain';

const ISSUES_REPORTED = 50;

/** A refusal whose code and message are meant for the caller. */
export class ApiError extends Error {
  readonly fields?: Record<string, string>;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    details: { fields?: Record<string, string>; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.fields = details.fields;
  }
}

export function invalidInput(issues: readonly FieldIssue[]): ApiError {
  const fields = issuesByField(issues.slice(0, ISSUES_REPORTED));
  return new ApiError(400, 'invalidInput', describeIssues(issues), { fields });
}

/** Refuses one field; `code` is both the error's code and the field's. */
export function refusedField(field: string, code: string, message: string): ApiError {
  return new ApiError(400, code, message, { fields: { [field]: code } });
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'notSignedIn', 'Sign in, and send the token as "Bearer <token>".');
}

export function subscriptionRequired(): ApiError {
  return new ApiError(403, 'subscriptionRequired', 'This needs a subscription or a trial.');
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function notFound(what: string): ApiError {
  return new ApiError(404, 'notFound', `There is no such ${what}.`);
}

export function idTaken(): ApiError {
  return new ApiError(409, 'idTaken', 'That id is in use. Choose a new one.');
}

export function editedElsewhere(): ApiError {
  return new ApiError(409, 'editedElsewhere', 'Someone else has changed this since you read it.');
}

export function unavailable(what: string, cause: unknown): ApiError {
  return new ApiError(503, 'unavailable', `${what} can't be reached. Try again shortly.`, {
    cause,
  });
}

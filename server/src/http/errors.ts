export type ErrorStatus = 400 | 401 | 402 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 502 | 503;

/** A refusal. `code` is stable for clients, and `message` is shown to the member. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Please sign in again.');
  }
}

export class NotFoundError extends ApiError {
  constructor(subject: string) {
    super(404, 'not_found', `We couldn't find that ${subject}.`);
  }
}

export class InvalidInputError extends ApiError {
  /** `fieldErrors` maps each invalid field's name to its message. */
  constructor(fieldErrors: Record<string, string>) {
    super(400, 'invalid_input', Object.values(fieldErrors).join(' '), fieldErrors);
  }
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_CAUSE_DEPTH = 5;
const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w.-]+/g;
/** The messages of this SQLSTATE class quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Writes JSON lines. An error logged under `err` loses its SQL parameters and personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Returns the message of `error` without SQL parameters or email addresses. */
export function getRedactedMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query}`;
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `Data exception in ${error.routine}`;
  }
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(EMAIL_PATTERN, '[email]');
}

/** Copies named fields only: libraries attach parameters, rows and request bodies to errors. */
function serializeError(error: unknown, depth = 0): SerializedError {
  const message = getRedactedMessage(error);
  if (!(error instanceof Error)) {
    return { type: typeof error, message };
  }
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

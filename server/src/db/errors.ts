import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only server, during a failover
  '53', // insufficient resources
  '55P03', // lock timeout
  '57', // shutdown, terminated connection or statement timeout
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Returns the driver's error where Drizzle has wrapped it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** True when PostgreSQL is unreachable or overloaded, so the same request can succeed later. */
export function isDatabaseUnavailable(queryError: unknown): boolean {
  const error = unwrapQueryError(queryError);
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' ||
      UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix => error.code?.startsWith(prefix))
    );
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PREFIXES.some(prefix => message.startsWith(prefix))
  );
}

import pg from 'pg';

/** Connection exception, insufficient resources and operator intervention. */
const SQLSTATE_PATTERN = /^(08|53|57)/;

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

/** pg's own errors have no code. */
const MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** For a route's error: PostgreSQL is the only service that a route waits for. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  if (error instanceof pg.DatabaseError) return SQLSTATE_PATTERN.test(code);
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    MESSAGE_PATTERN.test(message)
  );
}

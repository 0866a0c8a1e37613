import type { Database } from '../../src/ports/database';

// SQLSTATE 23505 is a unique violation, 23503 a foreign key violation.
const CONFLICT_CODE = /^2350[35]$/;
// SQLSTATE classes 08 (connection), 25 (transaction state), 40 (deadlock), 53 (resources), 55 (database closed)
// and 57 (shutdown), then Node's socket errors.
const UNAVAILABLE_CODE =
  /^((08|25|40|53|55|57)...|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH))$/;
// node-postgres raises these without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

export const classifyError: Database['classifyError'] = (error) => {
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (CONFLICT_CODE.test(code)) return 'conflict';
  if (UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(error.message)) return 'unavailable';
  return classifyError(error.cause);
};

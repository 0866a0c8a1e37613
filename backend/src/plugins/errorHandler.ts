import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../ports/database';
import { RefusalError } from '../services/refusalError';

function toRefusal(error: FastifyError, database: Database): RefusalError {
  if (error instanceof RefusalError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return new RefusalError(400, 'invalid_input', [field, issue.message].filter(Boolean).join(': '));
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new RefusalError(413, 'too_large', 'This is too long to send. The limit is 256 kB.');
  if (statusCode === 414)
    return new RefusalError(400, 'invalid_input', 'A code or id in this address is too long.');
  if (statusCode === 429)
    return new RefusalError(429, 'rate_limited', 'Too many requests. Try again in a minute.');
  if (statusCode < 500) return new RefusalError(statusCode, 'invalid_request', error.message);

  switch (database.classifyError(error)) {
    case 'unavailable':
      return new RefusalError(
        503,
        'database_unavailable',
        'Prelude can’t reach its database. Try again in a moment.',
      );
    case 'conflict':
      return new RefusalError(409, 'conflict', 'Something else changed this at the same moment. Try again.');
    case undefined:
      return new RefusalError(500, 'internal_error', 'Something went wrong on our side. Try again.');
  }
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toRefusal(error, request.server.context.database);
  if (statusCode >= 500) request.log.error({ failure: error, route: request.routeOptions.url }, code);
  void reply.status(statusCode).send({ code, message });
}

import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

interface FailureSummary {
  name: string;
  code?: unknown;
  frames?: string[];
  cause?: FailureSummary;
}

/** Omits `message`: Drizzle's includes query parameters, and SMTP's includes email addresses. */
export function summarizeFailure(error: unknown): FailureSummary {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : summarizeFailure(error.cause),
  };
}

/** Logs the route pattern, because the URL can hold a ward code or coordinates. */
export function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const { method } = request;
  const { statusCode } = reply;
  const isSuccessfulRead = (method === 'GET' || method === 'OPTIONS') && statusCode < 400;
  if (!isSuccessfulRead) {
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: request.routeOptions.url, statusCode, durationMs }, 'request');
  }
  done();
}

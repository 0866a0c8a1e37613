import { gunzipSync, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { WardReader } from '../services/wards/wardAccess';

const CACHE_BYTES = 24 * 1024 * 1024;

/** `content` is the same for everyone with one role; `workspace` also depends on the user. */
export type ReadScope = 'content' | 'workspace';

// `today` is part of the ETag because date windows and missionary redaction change at midnight.
function computeEtag(scope: ReadScope, reader: WardReader): string {
  const version = scope === 'content' ? reader.contentVersion : `${reader.workspaceVersion}.${reader.userId}`;
  return `W/"${version}.${reader.role}.${reader.today}"`;
}

/**
 * Answers an authorized ward read with a 304, cached bytes, or the result of `loadBody`.
 * The ETag comes from the database on every request, so several server processes never serve stale data.
 */
export function createWardReadCache() {
  const gzipBodyByKey = new LRUCache<string, Buffer, () => Promise<unknown>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (body, key) => body.length + key.length,
    // Otherwise an eviction during the load would fail the request.
    ignoreFetchAbort: true,
    // gzipSync returns a view of a 16 kB buffer; copying it lets that buffer be freed.
    fetchMethod: async (_key, _staleBody, { context: loadBody }) =>
      Buffer.from(gzipSync(JSON.stringify(await loadBody()))),
  });

  return async function sendCached(
    request: Pick<FastifyRequest, 'reader' | 'headers' | 'url'>,
    reply: FastifyReply,
    scope: ReadScope,
    loadBody: (reader: WardReader) => Promise<unknown>,
  ): Promise<void> {
    const etag = computeEtag(scope, request.reader);
    if (request.headers['if-none-match'] === etag) return reply.status(304).header('etag', etag).send();

    // Concurrent requests for one key share one load, as when a whole ward refreshes after a Publish.
    const gzipBody = await gzipBodyByKey.forceFetch(`${request.url} ${etag}`, {
      context: () => loadBody(request.reader),
    });

    const usesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(request.headers['accept-encoding'] ?? '');
    const body = usesGzip ? gzipBody : gunzipSync(gzipBody);
    if (usesGzip) reply.header('content-encoding', 'gzip');
    return reply
      .headers({ etag, vary: 'accept-encoding' })
      .type('application/json; charset=utf-8')
      .send(body);
  };
}

import { gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { WardReader } from '../services/wards/wardAccess';

const CACHE_BYTES = 32 * 1024 * 1024;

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
  const bodyByKey = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (body, key) => body.length + key.length,
  });

  return async function sendCached(
    request: Pick<FastifyRequest, 'reader' | 'headers' | 'url'>,
    reply: FastifyReply,
    scope: ReadScope,
    loadBody: (reader: WardReader) => Promise<unknown>,
  ): Promise<void> {
    const etag = computeEtag(scope, request.reader);
    if (request.headers['if-none-match'] === etag) return reply.status(304).header('etag', etag).send();

    const usesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(request.headers['accept-encoding'] ?? '');
    const key = `${request.url} ${etag} ${usesGzip}`;
    let body = bodyByKey.get(key);
    if (!body) {
      const json = JSON.stringify(await loadBody(request.reader));
      // gzipSync returns a view of a 16 kB buffer; copying it lets that buffer be freed.
      body = Buffer.from(usesGzip ? gzipSync(json) : json);
      bodyByKey.set(key, body);
    }

    if (usesGzip) reply.header('content-encoding', 'gzip');
    return reply
      .headers({ etag, vary: 'accept-encoding' })
      .type('application/json; charset=utf-8')
      .send(body);
  };
}

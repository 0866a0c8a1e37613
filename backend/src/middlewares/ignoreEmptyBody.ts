import type { onRequestHookHandler } from 'fastify';

/** Many clients send a content type with every request. Fastify would try to parse the empty body, and refuse it. */
export const ignoreEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
  done();
};

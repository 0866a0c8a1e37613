import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** jest-expo replaces fetch with a stub, so requests go through node:http. */
export async function sendHttpRequest({ method, url, headers, body = '' }: HttpRequest) {
  const options = {
    method,
    agent: false,
    headers: { ...headers, 'content-length': Buffer.byteLength(body) },
  };
  const [response] = (await once(request(url, options).end(body), 'response')) as [IncomingMessage];
  return { status: response.statusCode!, headers: response.headers, text: await text(response) };
}

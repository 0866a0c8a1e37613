import { API_MARKER_HEADER } from '@prelude/domain/apiMarker';
import type { AxiosRequestConfig } from 'axios';
import { NetworkError, type ApiClient } from '../src/ports/apiClient';

const REQUEST_TIMEOUT_MS = 10_000;

/** The saved program needs no request, so the web build loads axios after launch. */
async function sendHttpRequest(config: AxiosRequestConfig) {
  const { default: axios } = await import('axios');
  return axios<unknown>(config);
}

export function createHttpApiClient(serverUrl: string): ApiClient {
  const baseUrl = serverUrl.replace(/\/$/, '');
  return {
    baseUrl,
    async send({ method, path, query, body, token, etag }) {
      const response = await sendHttpRequest({
        method,
        url: baseUrl + path,
        params: query,
        // Without a body, axios labels a POST as a form, which the server refuses.
        data: method === 'GET' ? undefined : (body ?? {}),
        headers: { authorization: token && `Bearer ${token}`, 'if-none-match': etag },
        timeout: REQUEST_TIMEOUT_MS,
        // By default axios returns a body that is not JSON as a string, which would then replace the cache.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        validateStatus: () => true,
      }).catch((cause: unknown) => {
        throw new NetworkError({ cause });
      });
      if (!response.headers[API_MARKER_HEADER]) throw new NetworkError();
      return {
        status: response.status,
        body: response.data,
        etag: response.headers.etag ? String(response.headers.etag) : null,
      };
    },
  };
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  token?: string;
  etag?: string | null;
}

export interface ApiResponse<Body = unknown> {
  status: number;
  body: Body;
  etag: string | null;
}

/** The request timed out, could not connect, or was answered by something other than the API. */
export class NetworkError extends Error {
  constructor(options?: ErrorOptions) {
    super(
      'This needs a connection, and Prelude can’t be reached right now. Try again when you’re online.',
      options,
    );
  }
}

export interface ApiClient {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  /** Resolves for any HTTP status; rejects with a NetworkError. */
  send(request: ApiRequest): Promise<ApiResponse>;
}

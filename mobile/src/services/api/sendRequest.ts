import type { Refusal } from '@prelude/domain/writes/writeSchemas';
import type { ApiClient, ApiRequest, ApiResponse } from '../../ports/apiClient';
import { DisplayableError } from '../errors';

/** The server answered with an error status. */
export class ApiRefusal extends DisplayableError {
  readonly code: string;

  constructor(
    readonly status: number,
    refusal: Refusal,
  ) {
    super(refusal.message);
    this.code = refusal.code;
  }
}

/** Rejects with an ApiRefusal or a NetworkError. `Body` is trusted to match the route's schema. */
export async function sendRequest<Body>(api: ApiClient, request: ApiRequest): Promise<ApiResponse<Body>> {
  const response = await api.send(request);
  if (response.status >= 400) throw new ApiRefusal(response.status, response.body as Refusal);
  return response as ApiResponse<Body>;
}

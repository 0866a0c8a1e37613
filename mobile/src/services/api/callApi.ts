import { NetworkError, type ApiRequest, type ApiResponse } from '../../ports/apiClient';
import type { Session } from '../session/session';
import { ApiRefusal, sendRequest } from './sendRequest';

export function recordConnectionLoss(session: Session): void {
  session.connectionLossCount += 1;
  session.stores.status.setState({ isOffline: true });
}

/** Sends `request` with the session's token, and records what the result shows about the connection. */
export async function sendSessionRequest<Body>(
  session: Session,
  request: ApiRequest,
): Promise<ApiResponse<Body>> {
  const lossCountBeforeRequest = session.connectionLossCount;
  function recordResponse(): void {
    // A response that was in flight during a connection loss does not show that the connection is back.
    if (session.connectionLossCount === lossCountBeforeRequest)
      session.stores.status.setState({ isOffline: false });
  }

  try {
    const response = await sendRequest<Body>(session.api, { ...request, token: session.token });
    recordResponse();
    return response;
  } catch (error) {
    if (error instanceof NetworkError) recordConnectionLoss(session);
    else recordResponse();
    if (error instanceof ApiRefusal && error.status === 401) await session.onExpired();
    throw error;
  }
}

export async function callApi<Body = void>(session: Session, request: ApiRequest): Promise<Body> {
  const { body } = await sendSessionRequest<Body>(session, request);
  return body;
}

/** Repeats `read` if a write was acknowledged meanwhile, because its result might predate that write. */
export async function readConsistently<Result>(
  session: Session,
  read: () => Promise<Result>,
): Promise<Result> {
  const countBeforeRead = session.acknowledgedWriteCount;
  const result = await read();
  return session.acknowledgedWriteCount === countBeforeRead ? result : readConsistently(session, read);
}

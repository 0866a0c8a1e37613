import { NetworkError, type ApiRequest, type ApiResponse } from '../../ports/apiClient';
import type { Session } from '../session/session';
import { ApiRefusal, sendRequest } from './sendRequest';

/** Sends `request` with the session's token, and records what the result shows about the connection. */
export async function sendSessionRequest<Body>(
  session: Session,
  request: ApiRequest,
): Promise<ApiResponse<Body>> {
  const { status } = session.stores;
  try {
    const response = await sendRequest<Body>(session.api, { ...request, token: session.token });
    status.setState({ isOffline: false });
    return response;
  } catch (error) {
    status.setState({ isOffline: error instanceof NetworkError });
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

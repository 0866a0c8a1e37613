import { API_URL } from './backend';
import { addDeviceListener, device, deviceEvents } from './device';
import { sendHttpRequest, type HttpRequest } from './httpRequest';

let lastRequestId = 0;

async function forwardRequest(requestId: number, request: HttpRequest): Promise<void> {
  if (!request.url.startsWith(`${API_URL}/`)) {
    console.error(`Request to a host other than the API: ${request.url}`);
    throw new Error('The host is not the API');
  }
  if (!device.isOnline) throw new Error('The device is offline');
  const { status, headers, text } = await sendHttpRequest(request);
  device.answeredRequests.push({ ...request, status });
  deviceEvents.emit('didReceiveNetworkResponse', [requestId, status, headers, request.url]);
  deviceEvents.emit('didReceiveNetworkData', [requestId, text]);
}

/** Replaces RCTNetworking, so that axios and React Native's XMLHttpRequest run as they do on a phone. */
export default {
  addListener: addDeviceListener,
  abortRequest: () => undefined,
  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    body: string | null,
    _responseType: string,
    _hasIncrementalUpdates: boolean,
    _timeoutMs: number,
    onCreated: (requestId: number) => void,
  ) {
    const requestId = ++lastRequestId;
    onCreated(requestId);
    forwardRequest(requestId, { method, url, headers, body: body ?? undefined }).then(
      () => deviceEvents.emit('didCompleteNetworkResponse', [requestId, null, false]),
      (error) => deviceEvents.emit('didCompleteNetworkResponse', [requestId, error.message, false]),
    );
  },
};

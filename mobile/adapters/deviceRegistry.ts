import type { DeviceRegistration, DeviceSetting } from '@prelude/domain/notifications/deviceSchemas';
import type { Adapters } from '../src/ports/adapters';
import type { ApiRequest } from '../src/ports/apiClient';
import { sendRequest } from '../src/services/api/sendRequest';

/** The backend half of a PushGateway. */
export function createDeviceRegistry({ api, credentials }: Pick<Adapters, 'api' | 'credentials'>) {
  async function sendAuthenticated(request: ApiRequest): Promise<void> {
    const { token } = await credentials.read();
    if (token) await sendRequest(api, { ...request, token });
  }

  return {
    register: ({ deviceId, wardId, ...body }: DeviceSetting & DeviceRegistration) =>
      sendAuthenticated({ method: 'PUT', path: `/devices/${deviceId}/wards/${wardId}`, body }),
    unregister: (deviceId: string) => sendAuthenticated({ method: 'DELETE', path: `/devices/${deviceId}` }),
  };
}

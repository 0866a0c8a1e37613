import { expect, vi } from 'vitest';
import { NetworkError } from '../../mobile/src/ports/apiClient';
import { callApi, recordConnectionLoss } from '../../mobile/src/services/api/callApi';
import { test } from './offlineTest';

test('a response that was in flight during a disconnect leaves the device offline', async ({ device }) => {
  const request = callApi(device.session, { method: 'GET', path: '/me' });

  recordConnectionLoss(device.session);
  await request;

  expect(device.stores.status.getState().isOffline).toBe(true);
});

test('a refusal that was in flight during a disconnect leaves the device offline', async ({
  team,
  device,
}) => {
  const request = callApi(device.session, { method: 'DELETE', path: `/wards/${team.ward.id}` });

  recordConnectionLoss(device.session);
  await expect(request).rejects.toMatchObject({ status: 403 });

  expect(device.stores.status.getState().isOffline).toBe(true);
});

test('a response to a request sent after a disconnect puts the device online', async ({ device }) => {
  recordConnectionLoss(device.session);

  await callApi(device.session, { method: 'GET', path: '/me' });

  expect(device.stores.status.getState().isOffline).toBe(false);
});

test('a refresh with one unanswered request leaves the device offline', async ({ device }) => {
  const sendRequest = device.sendRequest.bind(device);
  vi.spyOn(device, 'sendRequest').mockImplementation((request) =>
    request.path.endsWith('/content') ? Promise.reject(new NetworkError()) : sendRequest(request),
  );

  await device.runSync();

  expect(device.stores.status.getState().isOffline).toBe(true);
});

import { accountSchema } from '@prelude/domain/accounts/accountSchemas';
import { notificationChoicesSchema } from '@prelude/domain/notifications/deviceSchemas';
import { programContentSchema, programSchema } from '@prelude/domain/programs/programSchemas';
import {
  wardContentSchema,
  wardUsageSchema,
  wardWorkspaceSchema,
} from '@prelude/domain/wards/snapshotSchemas';
import { beforeAll, expect, test, vi } from 'vitest';
import { asyncDeviceStorage } from '../../mobile/adapters/asyncDeviceStorage';
import { buildWriteRequest } from '../../mobile/src/services/queue/writeRequest';
import { getAccount } from '../../mobile/src/services/session/session';
// The rows that release 1.0.0 left on an editor's phone. Never edit it: if a test here fails, add a storage migration.
import fixture from './fixtures/release-1.0.0.json';
import { SimulatedDevice } from './simulatedDevice';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => Object.keys(fixture.asyncStorage),
    multiGet: async (keys: (keyof typeof fixture.asyncStorage)[]) =>
      keys.map((key) => [key, fixture.asyncStorage[key]]),
  },
}));

const device = new SimulatedDevice('https://prelude.example');
let wardId: string;

beforeAll(async () => {
  device.networkMode = 'offline';
  await device.disk.writeEntries(await asyncDeviceStorage.readEntries(''));
  for (const [key, value] of Object.entries(fixture.secureStore)) device.keychain.set(key, value);
  await device.launchApp();
  wardId = device.stores.currentWardId.get(device.session.userId)!;
});

test('the editor is still signed in to their ward', () => {
  expect(accountSchema.parse(getAccount(device.session)).follows).toMatchObject([{ wardId, role: 'editor' }]);
});

test.for([
  { storeName: 'content', schema: wardContentSchema },
  { storeName: 'workspace', schema: wardWorkspaceSchema },
  { storeName: 'usage', schema: wardUsageSchema },
] as const)(
  'the $storeName snapshot has exactly the fields of the current schema',
  ({ storeName, schema }) => {
    const { body } = device.stores[storeName].get(wardId)!;

    expect(body.programs).not.toEqual([]);
    expect(body).toEqual(schema.parse(body));
  },
);

test('the last viewed program is kept', () => {
  const { lastView, lastViewedProgram } = device.stores.wardViews.get(wardId)!;

  expect(programSchema.parse(lastViewedProgram)).toMatchObject({
    id: lastView!.programId,
    date: '2027-01-10',
  });
});

test('the queued writes build their requests, in order', () => {
  const requests = device.listQueuedWrites().map((write) => buildWriteRequest(write, write.savedAt + 500));

  expect(requests).toMatchObject([
    { method: 'PUT', body: { theme: 'Duplicate', wardId, baseRevision: 0, savedAgoMs: 500 } },
    { method: 'PUT', body: { theme: 'Hope', wardId, baseRevision: 3, writeId: expect.any(String) } },
    { method: 'POST', path: expect.stringMatching(/\/publish$/), body: { revision: 3 } },
  ]);
});

test('the parked write keeps its refusal', () => {
  expect(device.listQueuedWrites()[0]!.refusal).toMatchObject({ code: 'date_taken' });
});

test('the unsaved draft is kept', () => {
  const [draft] = Object.values(device.stores.drafts.getState());

  expect(programContentSchema.parse(draft!.values).theme).toBe('Hope in Christ');
});

test('the unread notice is kept', () => {
  expect(device.listNoticeTitles()).toEqual(['Updated by another editor']);
});

test('the notification choices are kept', () => {
  const choices = notificationChoicesSchema.parse(device.stores.notificationChoices.get(wardId));

  expect(choices).toMatchObject({ pushEnabled: true, RS: true, EQ: false });
});

test('the preferences are kept', () => {
  const { state } = JSON.parse(fixture.asyncStorage['prelude/preferences#000']);

  expect(device.services.preferences.getState()).toMatchObject({
    ...state,
    appearance: 'dark',
    textScale: 1.3,
  });
});

import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';

// Each body has only the required fields of the spec's data model.

export const SUNDAY = '2030-01-13';
export const NEXT_SUNDAY = '2030-01-20';

export const CONTENT_BY_RESOURCE = {
  programs: {
    date: SUNDAY,
    time: '09:00',
    presiding: 'Bishop Reyes',
    conducting: 'Brother Okafor',
    items: [{ type: 'openingHymn', hymnNumber: 2 }],
  },
  announcements: {
    title: 'Camp planning',
    body: 'Bring your calendar.',
    startsAt: '2030-01-16T02:00:00.000Z',
    location: 'Room 4',
    wholeWard: false,
    groups: ['YW'],
  },
  missionaries: {
    name: 'Sister Ito',
    mission: 'Japan Sapporo',
    startDate: '2029-03-01',
    writeNote: 'Mondays',
  },
  people: { name: 'Ana Silva', groups: ['RS'] },
  templates: { name: 'Usual order', items: [{ type: 'speaker' }] },
};
export type Resource = keyof typeof CONTENT_BY_RESOURCE;
export const RESOURCES = Object.keys(CONTENT_BY_RESOURCE) as Resource[];

export const DEVICE_REGISTRATION = {
  platform: 'ios',
  pushEnabled: true,
  wholeWard: true,
  RS: true,
  EQ: true,
  YM: true,
  YW: true,
  meetingReminder: true,
};

/** The requests for one record id. The record does not exist until `save` is called. */
export function createRecordClient(resource: Resource, ward: { id: string }) {
  const id = randomUUID();
  const path = `/${resource}/${id}`;
  const content = { ...CONTENT_BY_RESOURCE[resource], wardId: ward.id };
  return {
    id,
    path,
    content,
    save: (user: ApiUser, fields: object = {}) => user.put(path, { ...content, ...fields }),
    publish: (user: ApiUser, body?: object) => user.post(`${path}/publish`, body),
  };
}

export async function createRecord(
  user: ApiUser,
  resource: Resource,
  ward: { id: string },
  fields: object = {},
) {
  const record = createRecordClient(resource, ward);
  await requireSuccess(record.save(user, fields));
  return record;
}

export async function createPublishedRecord(
  user: ApiUser,
  resource: 'programs' | 'announcements',
  ward: { id: string },
  fields: object = {},
) {
  const record = await createRecord(user, resource, ward, fields);
  await requireSuccess(record.publish(user));
  return record;
}

export async function createSubmittedAnnouncement(
  author: ApiUser,
  ward: { id: string },
  fields: object = {},
) {
  const announcement = await createRecord(author, 'announcements', ward, fields);
  await requireSuccess(author.post(`${announcement.path}/submit`));
  return announcement;
}

/** Every switch is on unless `fields` turns it off. */
export async function registerNewDevice(user: ApiUser, ward: { id: string }, fields: object = {}) {
  const deviceId = randomUUID();
  const registration = { ...DEVICE_REGISTRATION, pushToken: `token-${randomUUID()}`, ...fields };
  await requireSuccess(user.put(`/devices/${deviceId}/wards/${ward.id}`, registration));
  return { deviceId, ...registration };
}

export function repeatConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

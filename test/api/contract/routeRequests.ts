import { randomUUID } from 'node:crypto';
import { addDays } from '@prelude/domain/time/calendarDate';
import { generateEmail } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';
import type { HttpClient } from '../support/apiSuite';
import {
  createPublishedRecord,
  createRecord,
  createRecordClient,
  createSubmittedAnnouncement,
  SUNDAY,
  type Resource,
} from '../support/records';
import type { ActorName, Actors } from './routeActors';

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Creates the records that a route needs, and returns a request that succeeds if `actorName` may send it. */
export type PrepareRequest = (actors: Actors, actorName: ActorName) => RouteRequest | Promise<RouteRequest>;

const FULL_ITEM = {
  id: randomUUID(),
  order: 0,
  type: 'musicalNumber',
  text: 'Choir',
  hymnNumber: 86,
  hymnTitle: 'How Great Thou Art',
  personId: null,
  personName: 'Ana',
  accompanist: 'Zoe',
  privateNote: 'Confirm',
  carriedOver: false,
};

const OPTIONAL_FIELDS_BY_RESOURCE = {
  programs: {
    title: 'Easter',
    theme: 'Hope',
    organist: 'Zoe',
    musicLeader: 'Ana',
    streamUrl: 'https://stream.example',
    noMeeting: false,
    items: [FULL_ITEM],
  },
  announcements: { endsAt: '2030-01-16T03:00:00Z', phone: '555-0199' },
  missionaries: {
    endDate: '2030-09-01',
    kind: 'service',
    email: 'ito@example.org',
    mailingAddress: 'Sapporo',
    phone: '555-0199',
    cameHome: false,
  },
  people: {},
  templates: { title: 'Easter', noMeeting: false, items: [FULL_ITEM] },
};

let latestDate = SUNDAY;

function generateUnusedDate(): string {
  latestDate = addDays(latestDate, 1);
  return latestDate;
}

export function createMetadata() {
  return { writeId: randomUUID(), baseRevision: 1, savedAgoMs: 0 };
}

export function prepareSave(resource: Resource): PrepareRequest {
  return ({ ward }) => {
    const { id, content } = createRecordClient(resource, ward);
    const body = { ...content, ...OPTIONAL_FIELDS_BY_RESOURCE[resource], ...createMetadata() };
    return { params: { id }, body: resource === 'programs' ? { ...body, date: generateUnusedDate() } : body };
  };
}

export function prepareRecordAction(resource: Resource, fields: object = {}): PrepareRequest {
  return async ({ ward, admin }) => {
    const { id } = await createRecord(admin, resource, ward, { date: generateUnusedDate() });
    return { params: { id }, body: { ...createMetadata(), ...fields } };
  };
}

export function prepareReviewAction(fields: object = {}): PrepareRequest {
  return async ({ ward, auxiliary }) => {
    const { id } = await createSubmittedAnnouncement(auxiliary, ward);
    return { params: { id }, body: { ...createMetadata(), ...fields } };
  };
}

export const prepareSubmission: PrepareRequest = async (actors, actorName) => {
  const author = actorName === 'editor' || actorName === 'admin' ? actors[actorName] : actors.auxiliary;
  const { id } = await createRecord(author, 'announcements', actors.ward);
  return { params: { id }, body: createMetadata() };
};

export const prepareVerification: PrepareRequest = async ({ api, stranger }) => {
  const email = generateEmail();
  await requireSuccess(stranger.post('/auth/sign-in', { email }));
  return { body: { email, code: api.inbox.messages[0]!.subject.slice(0, 6) } };
};

export async function publishProgram({ ward, admin }: Actors): Promise<string> {
  const { id } = await createPublishedRecord(admin, 'programs', ward, { date: generateUnusedDate() });
  return id;
}

export async function inviteEditor({ ward, admin }: Actors, email: string): Promise<string> {
  const { id } = await requireSuccess(admin.post(`/wards/${ward.id}/invites`, { email, role: 'editor' }));
  return id;
}

export async function addPlainFollower({ addFollower }: Actors): Promise<string> {
  const { id } = await addFollower('Pat Follower', 'member');
  return id;
}

/** `route` is a key of ROUTE_TABLE, such as "GET /wards/{id}/people". */
export function sendRouteRequest(
  client: HttpClient,
  route: string,
  { params = {}, query = {}, body }: RouteRequest,
) {
  const [method, pathTemplate] = route.split(' ') as [string, string];
  // Buffer replaces an unpaired surrogate, on which encodeURIComponent throws.
  const path = pathTemplate.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(Buffer.from(params[name]!).toString()),
  );
  return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
}

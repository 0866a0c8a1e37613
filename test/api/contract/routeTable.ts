import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../support/apiUser';
import { WARD_SETTINGS } from '../../support/wardTeam';
import { CONTENT_BY_RESOURCE, DEVICE_REGISTRATION, NEXT_SUNDAY, SUNDAY } from '../support/records';
import { ACTOR_NAMES, type ActorName, type Actors } from './routeActors';
import {
  addPlainFollower,
  createMetadata,
  inviteEditor,
  prepareRecordAction,
  prepareReviewAction,
  prepareSave,
  prepareSubmission,
  prepareVerification,
  publishProgram,
  type PrepareRequest,
  type RouteRequest,
} from './routeRequests';

const ADMINS: ActorName[] = ['admin'];
const EDITORS: ActorName[] = ['editor', ...ADMINS];
const LEADERS: ActorName[] = ['auxiliary', ...EDITORS];
const FOLLOWERS: ActorName[] = ['member', ...LEADERS];
const SIGNED_IN: ActorName[] = ['nonMember', 'otherAdmin', ...FOLLOWERS];
const EVERYONE = ACTOR_NAMES;

/** Every route, who may call it, and a valid request for it. */
export const ROUTE_TABLE: Record<string, [allowedActors: readonly ActorName[], prepare?: PrepareRequest]> = {
  'GET /health': [EVERYONE],
  'GET /docs': [EVERYONE],
  'GET /hymns/{n}': [EVERYONE, () => ({ params: { n: '2' } })],

  'POST /auth/sign-in': [EVERYONE, () => ({ body: { email: generateEmail() } })],
  'POST /auth/verify': [EVERYONE, prepareVerification],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, () => ({ body: { displayName: 'Pat' } })],
  'DELETE /me': [SIGNED_IN],
  'GET /me/sole-admin-wards': [SIGNED_IN],

  'POST /wards': [
    SIGNED_IN,
    () => ({ body: { ...WARD_SETTINGS, id: randomUUID(), lat: 40, lng: -111, hymnUrlPattern: null } }),
  ],
  'PATCH /wards/{id}': [
    ADMINS,
    () => ({
      body: { ...WARD_SETTINGS, lat: 40, lng: -111, hymnUrlPattern: null, moveUpcomingPrograms: true },
    }),
  ],
  'DELETE /wards/{id}': [ADMINS],
  'POST /wards/{id}/code': [ADMINS],
  'GET /wards/{id}/export': [ADMINS],
  'GET /wards/by-code/{code}': [SIGNED_IN, ({ ward }) => ({ params: { code: ward.code } })],
  'GET /wards/nearby': [SIGNED_IN, () => ({ query: { lat: '40', lng: '-111', radiusKm: '25' } })],
  'GET /wards/{id}/content': [FOLLOWERS],
  'GET /wards/{id}/workspace': [LEADERS],
  'GET /wards/{id}/usage': [EDITORS],

  'POST /follows': [SIGNED_IN, ({ ward }) => ({ body: { code: ward.code, wardId: ward.id } })],
  'PATCH /follows/{wardId}': [
    FOLLOWERS,
    async (actors) => ({ body: { lastViewedProgramId: await publishProgram(actors), viewedAgoMs: 0 } }),
  ],
  'DELETE /follows/{wardId}': [FOLLOWERS],

  'GET /wards/{id}/programs': [
    FOLLOWERS,
    () => ({ query: { from: SUNDAY, before: NEXT_SUNDAY, view: 'published', limit: '5' } }),
  ],
  'GET /wards/{id}/programs/{programId}': [
    FOLLOWERS,
    async (actors) => ({ params: { programId: await publishProgram(actors) } }),
  ],
  'GET /programs/{id}/revisions': [
    EDITORS,
    async (actors) => ({ params: { id: await publishProgram(actors) }, query: { before: '9', limit: '5' } }),
  ],
  'PUT /programs/{id}': [EDITORS, prepareSave('programs')],
  'POST /programs/{id}/publish': [EDITORS, prepareRecordAction('programs', { revision: 1 })],
  'POST /programs/{id}/unpublish': [EDITORS, prepareRecordAction('programs')],
  'DELETE /programs/{id}': [EDITORS, prepareRecordAction('programs')],

  'GET /wards/{id}/announcements': [
    FOLLOWERS,
    () => ({ query: { before: '2030-01-01T00:00:00Z', beforeId: randomUUID(), limit: '5' } }),
  ],
  'POST /wards/{id}/announcements': [
    LEADERS,
    () => ({ body: { ...CONTENT_BY_RESOURCE.announcements, ...createMetadata(), id: randomUUID() } }),
  ],
  'PUT /announcements/{id}': [LEADERS, prepareSave('announcements')],
  'DELETE /announcements/{id}': [LEADERS, prepareReviewAction()],
  'POST /announcements/{id}/submit': [LEADERS, prepareSubmission],
  'POST /announcements/{id}/publish': [EDITORS, prepareReviewAction({ revision: 1 })],
  'POST /announcements/{id}/reject': [EDITORS, prepareReviewAction({ reason: 'Which room?' })],

  'GET /wards/{id}/missionaries': [FOLLOWERS],
  'PUT /missionaries/{id}': [EDITORS, prepareSave('missionaries')],
  'DELETE /missionaries/{id}': [EDITORS, prepareRecordAction('missionaries')],
  'GET /wards/{id}/people': [EDITORS],
  'POST /wards/{id}/people': [
    EDITORS,
    () => ({ body: { ...createMetadata(), people: [{ ...CONTENT_BY_RESOURCE.people, id: randomUUID() }] } }),
  ],
  'PUT /people/{id}': [EDITORS, prepareSave('people')],
  'DELETE /people/{id}': [EDITORS, prepareRecordAction('people')],
  'GET /wards/{id}/templates': [EDITORS],
  'PUT /templates/{id}': [EDITORS, prepareSave('templates')],
  'DELETE /templates/{id}': [EDITORS, prepareRecordAction('templates')],

  'GET /wards/{id}/members': [ADMINS],
  'PATCH /wards/{id}/members/{userId}': [
    ADMINS,
    async (actors) => ({
      params: { userId: await addPlainFollower(actors) },
      body: { role: 'auxiliary', auxGroup: 'RS' },
    }),
  ],
  'DELETE /wards/{id}/members/{userId}': [
    ADMINS,
    async (actors) => ({ params: { userId: await addPlainFollower(actors) } }),
  ],
  'GET /wards/{id}/removals': [ADMINS],
  'DELETE /wards/{id}/removals/{userId}': [ADMINS, ({ nonMember }) => ({ params: { userId: nonMember.id } })],
  'GET /wards/{id}/invites': [ADMINS],
  'POST /wards/{id}/invites': [
    ADMINS,
    () => ({ body: { email: generateEmail(), role: 'auxiliary', auxGroup: 'RS' } }),
  ],
  'POST /invites/{id}/accept': [
    ['nonMember'],
    async (actors) => ({ params: { id: await inviteEditor(actors, actors.nonMember.email) } }),
  ],
  'DELETE /invites/{id}': [
    ADMINS,
    async (actors) => ({ params: { id: await inviteEditor(actors, generateEmail()) } }),
  ],

  'PUT /devices/{deviceId}/wards/{wardId}': [
    FOLLOWERS,
    () => ({ params: { deviceId: randomUUID() }, body: { ...DEVICE_REGISTRATION, pushToken: randomUUID() } }),
  ],
  'DELETE /devices/{deviceId}': [SIGNED_IN, () => ({ params: { deviceId: randomUUID() } })],
};

/** A path parameter that the row does not give is the ward's id. */
export async function prepareRouteRequest(
  route: string,
  actors: Actors,
  actorName: ActorName,
): Promise<RouteRequest> {
  const [, prepare] = ROUTE_TABLE[route]!;
  const request = await prepare?.(actors, actorName);
  const parameterNames = route.match(/(?<={)\w+/g) ?? [];
  const params = Object.fromEntries(
    parameterNames.map((name) => [name, request?.params?.[name] ?? actors.ward.id]),
  );
  return { ...request, params };
}

import { createApiUser, createHttpClient } from '../../support/apiUser';
import type { InProcessApi } from '../../support/inProcessApi';
import { createWardTeam, requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';

export const ACTOR_NAMES = [
  'stranger',
  'nonMember',
  'otherAdmin',
  'member',
  'auxiliary',
  'editor',
  'admin',
] as const;
export type ActorName = (typeof ACTOR_NAMES)[number];

/** Two wards that share a second admin, so that the last-admin rule refuses no actor. */
export async function createActors(api: InProcessApi) {
  const team = await createWardTeam(api);
  const secondAdmin = await team.addFollower('Second Admin', 'admin');
  const otherAdmin = await createApiUser(api);
  const otherWard = await requireSuccess(otherAdmin.post('/wards', WARD_SETTINGS));
  await requireSuccess(secondAdmin.post('/follows', { code: otherWard.code }));
  await requireSuccess(
    otherAdmin.patch(`/wards/${otherWard.id}/members/${secondAdmin.id}`, { role: 'admin' }),
  );
  return {
    ...team,
    api,
    otherAdmin,
    nonMember: await createApiUser(api),
    stranger: createHttpClient(api.url),
  };
}
export type Actors = Awaited<ReturnType<typeof createActors>>;

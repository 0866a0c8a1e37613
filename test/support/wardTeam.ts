import { randomUUID } from 'node:crypto';
import type { Ward } from '@prelude/domain/wards/wardSchemas';
import {
  seedAnnouncements,
  seedMissionaries,
  seedPeopleAndPrograms,
} from '../../dev/server/sample/seedWardContent';
import { createApiUser, type ApiUser, type Backend } from './apiUser';

export const WARD_SETTINGS = {
  name: 'Cedar Hollow Ward',
  meetingWeekday: 0,
  meetingTime: '09:00',
  timeZone: 'America/Denver',
};

/** Returns the body of a setup request, and throws if the server refused it. */
export async function requireSuccess(
  request: Promise<{ status: number; text: string; body: any }>,
): Promise<any> {
  const { status, text, body } = await request;
  if (status >= 300) throw new Error(`Setup request failed with status ${status}: ${text}`);
  return body;
}

/** An empty ward with one user in each role. The auxiliary leader serves the Young Women. */
export async function createWardTeam(backend: Backend, settings: object = {}) {
  const admin = await createApiUser(backend, 'Daniel Reyes');
  const ward: Ward & { code: string } = await requireSuccess(
    admin.post('/wards', { ...WARD_SETTINGS, ...settings }),
  );

  async function addFollower(displayName: string, role: string, auxGroup?: string): Promise<ApiUser> {
    const user = await createApiUser(backend, displayName);
    await requireSuccess(user.post('/follows', { code: ward.code }));
    await requireSuccess(admin.patch(`/wards/${ward.id}/members/${user.id}`, { role, auxGroup }));
    return user;
  }

  return {
    ward,
    admin,
    editor: await addFollower('Joy Tanner', 'editor'),
    auxiliary: await addFollower('Linnea Hollowell', 'auxiliary', 'YW'),
    member: await addFollower('Declan O’Harrow', 'member'),
    addFollower,
  };
}
export type WardTeam = Awaited<ReturnType<typeof createWardTeam>>;

/** A ward with the sample content of `npm run dev`: this Sunday published, the next a draft, then stake conference. */
export async function createSampleWardTeam(
  backend: Backend,
  { pastWeekCount = 3, ...settings }: Record<string, any> = {},
): Promise<WardTeam> {
  const team = await createWardTeam(backend, settings);
  await seedPeopleAndPrograms(team.editor.caller, team.ward, pastWeekCount);
  await seedMissionaries(team.editor.caller, team.ward);
  await seedAnnouncements(team.editor.caller, team.auxiliary.caller, team.ward);
  return team;
}

/** Saves and publishes a program. `fields` needs `date`. */
export async function publishNewProgram({ editor, ward }: WardTeam, fields: object): Promise<any> {
  const items = [{ type: 'speaker', personName: 'Sione Fakalelu' }];
  const { id } = await requireSuccess(
    editor.put(`/programs/${randomUUID()}`, { wardId: ward.id, time: '09:00', items, ...fields }),
  );
  return requireSuccess(editor.post(`/programs/${id}/publish`));
}

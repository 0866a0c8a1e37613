import { hashToken } from '@prelude/backend/src/services/accounts/hashing';
import { renameAccount } from '@prelude/backend/src/services/accounts/profile';
import { resolveCaller } from '@prelude/backend/src/services/accounts/sessions';
import { grantSession } from '@prelude/backend/src/services/accounts/signIn';
import type { Caller, ServiceContext } from '@prelude/backend/src/services/context';
import { followWard } from '@prelude/backend/src/services/wards/follows';
import { assignRole } from '@prelude/backend/src/services/wards/team';
import { createWard } from '@prelude/backend/src/services/wards/wardSettings';
import { buildDefaultHymnUrlPattern } from '@prelude/domain/hymns/hymnLink';
import type { NewWard, Ward } from '@prelude/domain/wards/wardSchemas';
import logins from '../../logins.json' with { type: 'json' };
import { seedAnnouncements, seedMissionaries, seedPeopleAndPrograms } from './seedWardContent';

export const SAMPLE_WARD_CODES = { cedarHollow: 'CEDAR7', mapleRidge: 'MAPLE2' };

async function seedUser(
  context: ServiceContext,
  { email, displayName }: typeof logins.admin,
): Promise<Caller> {
  const { token } = await context.database.runTransaction((repositories) =>
    grantSession(repositories, email, context.getNow()),
  );
  const caller = await resolveCaller(context, hashToken(token));
  await renameAccount(caller, displayName);
  return caller;
}

async function seedWard(admin: Caller, code: string, settings: NewWard): Promise<Ward> {
  const ward = await createWard(admin, settings);
  await admin.database.runTransaction(async ({ wards }) => {
    await wards.reserveCode(code);
    await wards.update(ward.id, { code });
  });
  return ward;
}

/** Two wards that share a building, dated from today. Seeding calls the services, so it suits either database. */
export async function seedSampleWards(context: ServiceContext, apiUrl: string): Promise<void> {
  const building = {
    meetingWeekday: 0,
    timeZone: 'America/Denver',
    lat: 40.4141,
    lng: -111.7585,
    hymnUrlPattern: buildDefaultHymnUrlPattern(apiUrl),
  };

  const admin = await seedUser(context, logins.admin);
  const editor = await seedUser(context, logins.editor);
  const auxiliary = await seedUser(context, logins.auxiliary);
  const member = await seedUser(context, logins.member);
  const ward = await seedWard(admin, SAMPLE_WARD_CODES.cedarHollow, {
    ...building,
    name: 'Cedar Hollow Ward',
    meetingTime: '09:00',
  });
  for (const follower of [editor, auxiliary, member]) await followWard(follower, { wardId: ward.id });
  await assignRole(admin, { wardId: ward.id, userId: editor.userId }, { role: 'editor', auxGroup: null });
  await assignRole(
    admin,
    { wardId: ward.id, userId: auxiliary.userId },
    { role: 'auxiliary', auxGroup: 'YW' },
  );
  await seedPeopleAndPrograms(editor, ward, 52);
  await seedMissionaries(editor, ward);
  await seedAnnouncements(editor, auxiliary, ward);

  const neighborAdmin = await seedUser(context, {
    email: 'neighbor@prelude.test',
    displayName: 'Alden Pennywell',
  });
  const neighborWard = await seedWard(neighborAdmin, SAMPLE_WARD_CODES.mapleRidge, {
    ...building,
    name: 'Maple Ridge Ward',
    meetingTime: '10:30',
  });
  await seedPeopleAndPrograms(neighborAdmin, neighborWard, 2);
}

import type { NewWard, Ward, WardChanges } from '@prelude/domain/wards/wardSchemas';
import { callApi } from '../api/callApi';
import type { Session } from '../session/session';
import { patchAccount, storeFollow } from './follows';

function storeWard(session: Session, ward: Ward): Promise<void> {
  return patchAccount(session, ({ follows }) => ({
    follows: follows.map((follow) => (follow.wardId === ward.id ? { ...follow, ward } : follow)),
  }));
}

export async function createWard(session: Session, newWard: NewWard): Promise<void> {
  const ward = await callApi<Ward>(session, { method: 'POST', path: '/wards', body: newWard });
  await storeFollow(session, {
    wardId: ward.id,
    ward,
    role: 'admin',
    auxGroup: null,
    lastViewedProgramId: null,
    lastViewedAt: null,
    notificationChoices: null,
  });
}

export async function updateWard(session: Session, wardId: string, changes: WardChanges): Promise<void> {
  await storeWard(
    session,
    await callApi<Ward>(session, { method: 'PATCH', path: `/wards/${wardId}`, body: changes }),
  );
}

export async function regenerateWardCode(session: Session, wardId: string): Promise<void> {
  await storeWard(session, await callApi<Ward>(session, { method: 'POST', path: `/wards/${wardId}/code` }));
}

export function deleteWard(session: Session, wardId: string): Promise<void> {
  return callApi(session, { method: 'DELETE', path: `/wards/${wardId}` });
}

export async function fetchWardExport(session: Session, wardId: string): Promise<string> {
  return JSON.stringify(
    await callApi<object>(session, { method: 'GET', path: `/wards/${wardId}/export` }),
    null,
    2,
  );
}

import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { callApi } from '../api/callApi';
import { patchAccount } from '../wards/follows';
import type { Session } from './session';

export async function renameAccount(session: Session, displayName: string): Promise<void> {
  await callApi(session, { method: 'PATCH', path: '/me', body: { displayName } });
  await patchAccount(session, () => ({ displayName }));
}

export function fetchSoleAdminWards(session: Session): Promise<WardPreview[]> {
  return callApi(session, { method: 'GET', path: '/me/sole-admin-wards' });
}

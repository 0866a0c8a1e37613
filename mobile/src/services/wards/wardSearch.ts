import { LIMITS } from '@prelude/domain/limits';
import type { Coordinates } from '@prelude/domain/wards/distance';
import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { callApi } from '../api/callApi';
import { ApiRefusal } from '../api/sendRequest';
import type { Session } from '../session/session';

/** Resolves to null if `code` is unknown or retired. */
export async function fetchWardByCode(session: Session, code: string): Promise<WardPreview | null> {
  const path = `/wards/by-code/${encodeURIComponent(code)}`;
  try {
    return await callApi<WardPreview>(session, { method: 'GET', path });
  } catch (error) {
    if (error instanceof ApiRefusal && error.status === 404) return null;
    throw error;
  }
}

/** Three decimals (about 100 m) is enough for the search, and reveals less about where the user is. */
export function fetchNearbyWards(session: Session, { lat, lng }: Coordinates): Promise<WardPreview[]> {
  const query = { lat: lat.toFixed(3), lng: lng.toFixed(3), radiusKm: LIMITS.nearbyRadiusKm };
  return callApi(session, { method: 'GET', path: '/wards/nearby', query });
}

import { LIMITS } from '@prelude/domain/limits';
import type { Coordinates } from '@prelude/domain/wards/distance';
import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { callApi } from '../api/callApi';
import type { Session } from '../session/session';

export function fetchWardByCode(session: Session, code: string): Promise<WardPreview> {
  return callApi(session, { method: 'GET', path: `/wards/by-code/${encodeURIComponent(code)}` });
}

/** Three decimals (about 100 m) is enough for the search, and reveals less about where the user is. */
export function fetchNearbyWards(session: Session, { lat, lng }: Coordinates): Promise<WardPreview[]> {
  const query = { lat: lat.toFixed(3), lng: lng.toFixed(3), radiusKm: LIMITS.nearbyRadiusKm };
  return callApi(session, { method: 'GET', path: '/wards/nearby', query });
}

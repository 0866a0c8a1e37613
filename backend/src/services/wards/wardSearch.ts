import { computeBoundingBoxes, computeDistanceKm } from '@prelude/domain/wards/distance';
import { LIMITS } from '@prelude/domain/limits';
import type { NearbyQuery, WardPreview } from '@prelude/domain/wards/wardSchemas';
import type { StoredWard } from '../../ports/wardRepositories';
import { createQuota } from '../accounts/quotas';
import type { Caller } from '../context';
import { RefusalError } from '../refusalError';
import { toWardPreview } from './wardReplies';

export async function findWardByCode(caller: Caller, code: string): Promise<WardPreview> {
  const quota = createQuota(caller, 'wrongWardCodes', caller.userId);
  const ward = await caller.database.runTransaction(async (repositories) => {
    await quota.assertAvailable(repositories);
    const match = await repositories.wards.findByCode(code);
    if (!match) await quota.consume(repositories);
    return match;
  });
  if (ward) return toWardPreview(ward);
  const message = 'No ward has that code. It may have been replaced; ask a ward leader for the current one.';
  throw new RefusalError(404, 'unknown_ward_code', message);
}

function measureDistanceKm(query: NearbyQuery, { lat, lng }: StoredWard): number {
  return lat === null || lng === null ? Infinity : computeDistanceKm(query, { lat, lng });
}

/** Wards that share a building are at the same distance, and sort by meeting time. */
export async function listNearbyWards({ database }: Caller, query: NearbyQuery): Promise<WardPreview[]> {
  const boxes = computeBoundingBoxes(query, query.radiusKm);
  const candidates = await Promise.all(boxes.map((box) => database.repositories.wards.listWithin(box)));
  return candidates
    .flat()
    .map((ward) => ({ ...toWardPreview(ward), distanceKm: measureDistanceKm(query, ward) }))
    .filter(({ distanceKm }) => distanceKm <= query.radiusKm)
    .sort(
      (left, right) =>
        left.distanceKm - right.distanceKm || left.meetingTime.localeCompare(right.meetingTime),
    )
    .slice(0, LIMITS.pageSize);
}

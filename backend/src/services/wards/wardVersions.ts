import { randomBytes } from 'node:crypto';
import type { Repositories } from '../../ports/database';

/** Random instead of sequential: after a database restore, a counter would repeat ETags that devices hold. */
export function generateVersion(): string {
  return randomBytes(9).toString('base64url');
}

/** Invalidates the cached reads of all members. */
export function markContentChanged({ wards }: Repositories, wardId: string): Promise<void> {
  return wards.update(wardId, { contentVersion: generateVersion(), workspaceVersion: generateVersion() });
}

/** Invalidates the cached reads of leaders only. */
export function markWorkspaceChanged({ wards }: Repositories, wardId: string): Promise<void> {
  return wards.update(wardId, { workspaceVersion: generateVersion() });
}

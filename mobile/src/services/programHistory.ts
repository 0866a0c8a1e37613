import type { ProgramRevision } from '@prelude/domain/programs/programSchemas';
import { callApi } from './api/callApi';
import type { Session } from './session/session';

export const REVISION_PAGE_SIZE = 20;

export function fetchRevisions(
  session: Session,
  programId: string,
  before: number | undefined,
): Promise<ProgramRevision[]> {
  return callApi(session, {
    method: 'GET',
    path: `/programs/${programId}/revisions`,
    query: { before, limit: REVISION_PAGE_SIZE },
  });
}

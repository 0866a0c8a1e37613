import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import type { Program } from '@prelude/domain/programs/programSchemas';
import type { WardView } from '../../stores/storedValues';
import { callApi } from '../api/callApi';
import { ApiRefusal } from '../api/sendRequest';
import type { Session } from '../session/session';

export function updateWardView({ stores }: Session, wardId: string, changes: WardView): Promise<void> {
  return stores.wardViews.set(wardId, { ...stores.wardViews.get(wardId), ...changes });
}

export function recordProgramView(
  session: Session,
  program: Program,
  { isCurrent }: { isCurrent: boolean },
): Promise<void> {
  const lastView = { programId: program.id, viewedAt: Date.now(), wasCurrent: isCurrent };
  return updateWardView(session, program.wardId, {
    lastView,
    lastViewedProgram: program,
    isLastViewSynced: false,
  });
}

export function clearProgramView(session: Session, wardId: string): Promise<void> {
  return updateWardView(session, wardId, { lastView: undefined, lastViewedProgram: undefined });
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof ApiRefusal && error.status === 404) return undefined;
  throw error;
}

/** Updates the saved copy of the last viewed program, or drops it if it is no longer published. */
export async function refreshLastViewedProgram(session: Session, wardId: string): Promise<void> {
  const { content, wardViews } = session.stores;
  const programId = wardViews.get(wardId)?.lastView?.programId;
  if (!programId) return;
  const lastViewedProgram =
    content.get(wardId)?.body.programs.find((program) => program.id === programId) ??
    (await callApi<Program>(session, { method: 'GET', path: `/wards/${wardId}/programs/${programId}` }).catch(
      ignoreNotFound,
    ));
  if (wardViews.get(wardId)?.lastView?.programId === programId)
    await updateWardView(session, wardId, { lastViewedProgram });
}

/** A device that has never shown the ward starts at the account's last viewed program. */
export async function adoptAccountView(
  session: Session,
  { wardId, lastViewedProgramId, lastViewedAt }: Follow,
): Promise<void> {
  if (session.stores.wardViews.get(wardId) || !lastViewedProgramId || !lastViewedAt) return;
  const lastView = { programId: lastViewedProgramId, viewedAt: Date.parse(lastViewedAt), wasCurrent: false };
  await updateWardView(session, wardId, { lastView, isLastViewSynced: true });
}

export async function uploadLastView(session: Session, wardId: string): Promise<void> {
  const { wardViews } = session.stores;
  const { lastView, isLastViewSynced } = wardViews.get(wardId) ?? {};
  if (!lastView || isLastViewSynced) return;
  const body = {
    lastViewedProgramId: lastView.programId,
    viewedAgoMs: Math.max(0, Date.now() - lastView.viewedAt),
  };
  await callApi(session, { method: 'PATCH', path: `/follows/${wardId}`, body }).catch(ignoreNotFound);
  if (wardViews.get(wardId)?.lastView === lastView)
    await updateWardView(session, wardId, { isLastViewSynced: true });
}

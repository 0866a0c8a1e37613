import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { isDraftOutdated } from '../../services/queue/recordDrafts';
import type { RecordKind } from '../../stores/queuedWrite';
import type { Draft } from '../../stores/storedValues';
import { useSession } from '../useSession';
import { useWard } from '../useWard';

interface DraftOptions<Values> {
  key: string;
  kind: RecordKind;
  savedValues: Values;
  savedRevision: number;
}

/** Unsaved input, kept on the device. While it exists, a refresh of the saved record does not affect it. */
export function useDraft<Values>({ key, kind, savedValues, savedRevision }: DraftOptions<Values>) {
  const session = useSession();
  const { drafts } = session.stores;
  const { wardId } = useWard();
  const draft = useStore(drafts, (draftByKey) => draftByKey[key]) as Draft<Values> | undefined;
  const initialDraft: Draft<Values> = { wardId, kind, baseRevision: savedRevision, values: savedValues };
  const { values, baseRevision } = draft ?? initialDraft;

  // An Undo toast can call an earlier render's `update` after a save, and must build on the saved values.
  const latestInitialDraft = useRef(initialDraft);
  useEffect(() => {
    latestInitialDraft.current = initialDraft;
  });

  return {
    values,
    baseRevision,
    isUnsaved: draft !== undefined,
    isOutdated: draft !== undefined && isDraftOutdated(session, draft, { id: key, revision: savedRevision }),
    update: (computeValues: (values: Values) => Values) => {
      const currentDraft = (drafts.get(key) as Draft<Values> | undefined) ?? latestInitialDraft.current;
      void drafts.set(key, { ...currentDraft, values: computeValues(currentDraft.values) });
    },
    discard: () => void drafts.set(key, undefined),
  };
}

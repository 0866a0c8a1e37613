import { EMPTY_PROGRAM_MESSAGE } from '@prelude/domain/programs/programContent';
import {
  programContentSchema,
  type ProgramContent,
  type WorkingProgram,
} from '@prelude/domain/programs/programSchemas';
import { useState } from 'react';
import { useProgramDraft } from '../../hooks/records/useProgramDraft';
import { useRecordWriter, type RecordWrite } from '../../hooks/records/useRecordWriter';
import { useGoBack } from '../../navigation/useGoBack';
import type { WriteCommand } from '../../stores/queuedWrite';
import { confirmDiscard } from './confirmDiscard';
import { getProgramLabel } from './programLabels';
import { buildPublishConfirmation } from './publishConfirmation';
import { describeFirstIssue } from './validationMessages';

export function useProgramEditor(program: WorkingProgram) {
  const goBack = useGoBack();
  const { submitWrite, isBusy, error } = useRecordWriter();
  const draft = useProgramDraft(program);
  const [validationError, setValidationError] = useState<string | null>(null);
  const content = draft.values;
  const label = getProgramLabel(content);

  function updateContent(computeContent: (content: ProgramContent) => ProgramContent): void {
    setValidationError(null);
    draft.update(computeContent);
  }

  /** Queues a save of any unsaved changes, followed by `write.commands`. */
  function saveThenSubmit(write: Omit<RecordWrite, 'record' | 'label' | 'onQueued'>): void {
    const result = programContentSchema.safeParse(content);
    if (!result.success) return setValidationError(describeFirstIssue(result.error, content.items));
    const saves: WriteCommand[] = draft.isUnsaved
      ? [{ action: 'save', kind: 'program', content: result.data }]
      : [];
    const record = { id: program.id, revision: draft.baseRevision };
    submitWrite({
      ...write,
      record,
      label,
      commands: [...saves, ...write.commands],
      onQueued: draft.discard,
    });
  }

  function publishProgram(): void {
    if (content.items.length === 0) return setValidationError(EMPTY_PROGRAM_MESSAGE);
    saveThenSubmit({
      commands: [{ action: 'publish', kind: 'program' }],
      successMessage: 'Program published',
      confirmation: buildPublishConfirmation(content),
      onDone: goBack,
    });
  }

  function unpublishProgram(): void {
    submitWrite({
      record: program,
      label,
      commands: [{ action: 'unpublish', kind: 'program' }],
      successMessage: 'Program unpublished',
      confirmation: {
        title: 'Unpublish this program?',
        message: 'Members will no longer see it. It stays here as a draft.',
        confirmLabel: 'Unpublish',
        isDestructive: true,
      },
    });
  }

  function deleteProgram(): void {
    submitWrite({
      record: program,
      label,
      commands: [{ action: 'delete', kind: 'program' }],
      successMessage: 'Draft deleted',
      confirmation: {
        title: 'Delete this draft?',
        message: 'The program and its history will be gone for every editor.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      onQueued: draft.discard,
      onDone: goBack,
    });
  }

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard('program')) draft.discard();
  }

  return {
    content,
    isUnsaved: draft.isUnsaved,
    isOutdated: draft.isOutdated,
    isBusy,
    error: validationError ?? error,
    updateContent,
    saveProgram: () => saveThenSubmit({ commands: [], successMessage: 'Draft saved' }),
    publishProgram,
    unpublishProgram,
    deleteProgram,
    discardChanges,
  };
}
export type ProgramEditorState = ReturnType<typeof useProgramEditor>;

import { zodResolver } from '@hookform/resolvers/zod';
import type { RecordHeader } from '@prelude/domain/writes/writeSchemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useGoBack } from '../../navigation/useGoBack';
import type { RecordKind } from '../../stores/queuedWrite';
import { useAdapters } from '../useServices';
import { useWard } from '../useWard';
import { useDraft } from './useDraft';
import { useRecordWriter, type RecordWrite } from './useRecordWriter';

interface RecordFormOptions<Values extends FieldValues, Content> {
  kind: RecordKind;
  schema: z.ZodType<Content, Values>;
  /** Undefined for a new record. */
  record: RecordHeader | undefined;
  initialValues: NoInfer<Values>;
  /** Separates the draft of this new record from the ward's ordinary one, as a duplicate needs. */
  newDraftName?: string;
}

/** A form whose input is kept on the device as it is typed, and whose writes go through the queue. */
export function useRecordForm<Values extends FieldValues, Content>({
  kind,
  schema,
  record,
  initialValues,
  newDraftName = 'new',
}: RecordFormOptions<Values, Content>) {
  const { createId } = useAdapters();
  const { wardId } = useWard();
  const goBack = useGoBack();
  const writer = useRecordWriter();

  // Fixed at mount: the form keeps showing these values even if the record changes or is deleted meanwhile.
  const [opened] = useState(() => ({
    id: record?.id ?? createId(),
    key: record?.id ?? `${wardId}-${kind}-${newDraftName}`,
    savedRevision: record?.revision ?? 0,
    savedValues: initialValues,
  }));
  const draft = useDraft({ ...opened, kind });
  const [wasRestored, setWasRestored] = useState(draft.isUnsaved);
  const form = useForm<Values, unknown, Content>({
    resolver: zodResolver(schema),
    defaultValues: draft.values as DefaultValues<Values>,
  });

  const storeDraft = useEffectEvent((values: Values) => draft.update(() => ({ ...values })));
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ name, values }) => name && storeDraft(values) }),
    [subscribe],
  );

  return {
    form,
    recordId: opened.id,
    wasRestored,
    isBusy: writer.isBusy,
    error: writer.error,
    discardDraft: () => {
      form.reset(opened.savedValues);
      draft.discard();
      setWasRestored(false);
    },
    /** Queues the write, then closes the screen unless the server refuses it. */
    submitWrite: (write: Omit<RecordWrite, 'record' | 'onQueued' | 'onDone'>) =>
      writer.submitWrite({
        ...write,
        record: { id: opened.id, revision: draft.baseRevision },
        onQueued: draft.discard,
        onDone: goBack,
      }),
    isUnsaved: draft.isUnsaved,
  };
}

import { redactIfReturned } from '@prelude/domain/missionaries/returnedMissionary';
import { useMemo } from 'react';
import { useSession } from '../useSession';
import { useWard, useWardEntry } from '../useWard';
import { useLocalRecords } from './useLocalRecords';

export function useMissionaries() {
  const { today, isEditor } = useWard();
  const missionaries = useLocalRecords(
    'missionary',
    useWardEntry(useSession().stores.content)?.body.missionaries,
  );
  // The saved copy can be older than a missionary's end date.
  return useMemo(
    () => (isEditor ? missionaries : missionaries.map((entry) => redactIfReturned(entry, today))),
    [missionaries, isEditor, today],
  );
}

export function usePeople() {
  const people = useLocalRecords('person', useWardEntry(useSession().stores.workspace)?.body.people);
  return useMemo(() => {
    const collator = new Intl.Collator('en');
    return [...people].sort((left, right) => collator.compare(left.name, right.name));
  }, [people]);
}

export function useTemplates() {
  return useLocalRecords('template', useWardEntry(useSession().stores.workspace)?.body.templates);
}

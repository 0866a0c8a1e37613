import { listPersonCandidates, type PersonChoice } from '@prelude/domain/people/personCandidates';
import { updateItem } from '@prelude/domain/programs/itemEditing';
import { isHymnType } from '@prelude/domain/programs/itemTypes';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { summarizeUsage } from '@prelude/domain/programs/programUsage';
import type { Slot } from '@prelude/domain/programs/slots';
import { compareByDate } from '@prelude/domain/time/calendarDate';
import { useMemo } from 'react';
import { usePeople } from '../../../hooks/records/useLists';
import { useProgramUsage } from '../../../hooks/records/useProgramUsage';
import { useRecordWriter } from '../../../hooks/records/useRecordWriter';
import { useAdapters } from '../../../hooks/useServices';
import { useWard } from '../../../hooks/useWard';
import type { ContentEditorProps } from '../items/itemSheetState';
import { buildFilledSlotOptions } from './filledSlotOptions';
import { buildHymnPicker } from './hymnPicker';
import { buildPersonPicker } from './personPicker';
import type { PickerInput, PickerModel } from './pickerModel';

interface SlotPickerOptions extends Pick<ContentEditorProps, 'content' | 'onChange'> {
  programId: string;
  slot: Slot;
  onChosen: () => void;
}

export function useSlotPicker({
  programId,
  content,
  onChange,
  slot,
  onChosen,
}: SlotPickerOptions): (input: PickerInput) => PickerModel {
  const { today } = useWard();
  const { createId } = useAdapters();
  const writer = useRecordWriter();
  const people = usePeople();
  const savedUsage = useProgramUsage();
  const { part } = slot;

  const history = useMemo(() => {
    const editedProgram = summarizeUsage(programId, content);
    const programs = [...savedUsage.filter(({ id }) => id !== programId), editedProgram].sort(compareByDate);
    return { programs, editedProgram, today };
  }, [savedUsage, programId, content, today]);
  const candidates = useMemo(
    () => (isHymnType(part) ? [] : listPersonCandidates(people, part, history)),
    [people, part, history],
  );

  function fillSlot(changes: Partial<WorkingItem>): void {
    onChange((current) =>
      slot.itemId === undefined
        ? { ...current, [slot.part]: changes.personName ?? '' }
        : { ...current, items: updateItem(current.items, slot.itemId, changes) },
    );
    onChosen();
  }

  const choosePerson = ({ personId, name }: PersonChoice) => fillSlot({ personId, personName: name });

  function addToWardList(name: string): void {
    const personId = createId();
    writer.submitWrite({
      record: { id: personId, revision: 0 },
      label: name,
      commands: [{ action: 'save', kind: 'person', content: { name, groups: [] } }],
      onQueued: () => choosePerson({ personId, name }),
    });
  }

  return function buildPicker(input) {
    const model = isHymnType(part)
      ? buildHymnPicker({ input, history, isSacramentSlot: part === 'sacramentHymn', onChoose: fillSlot })
      : buildPersonPicker({
          input,
          part,
          candidates,
          history,
          onChoose: choosePerson,
          onAddToWardList: addToWardList,
        });
    const filledSlotOptions =
      input.query.trim() === '' ? buildFilledSlotOptions(content, slot, fillSlot) : [];
    return {
      ...model,
      options: [...filledSlotOptions, ...model.options],
      error: writer.error ?? model.error,
    };
  };
}

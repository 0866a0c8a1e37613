import {
  announcementContentSchema,
  type Announcement,
  type AnnouncementContent,
} from '@prelude/domain/announcements/announcementSchemas';
import { addDays } from '@prelude/domain/time/calendarDate';
import { toInstant } from '@prelude/domain/time/zonedTime';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useWard, type CurrentWard } from '../../hooks/useWard';
import type { WriteCommand } from '../../stores/queuedWrite';

export type AnnouncementControl = Control<
  z.input<typeof announcementContentSchema>,
  unknown,
  AnnouncementContent
>;

const DEFAULT_START_TIME = '19:00';
const BLANK_VALUES = {
  title: '',
  body: '',
  endsAt: null,
  location: '',
  phone: null,
  wholeWard: true,
  groups: [],
};

function buildInitialValues({ ward, today, auxGroup }: CurrentWard, source: Announcement | undefined) {
  const startsAt = toInstant(addDays(today, 1), DEFAULT_START_TIME, ward.timeZone).toISOString();
  const values = source ?? { ...BLANK_VALUES, startsAt };
  return auxGroup ? { ...values, wholeWard: false, groups: [auxGroup] } : values;
}

/** `announcement` is the one being edited. A new one starts from `original` if that is given. */
export function useAnnouncementEditor(
  announcement: Announcement | undefined,
  original: Announcement | undefined,
) {
  const state = useRecordForm({
    kind: 'announcement',
    schema: announcementContentSchema,
    record: announcement,
    initialValues: buildInitialValues(useWard(), announcement ?? original),
    newDraftName: original?.id,
  });

  function saveThenSubmit(statusCommands: WriteCommand[], successMessage: string): void {
    void state.form.handleSubmit((content) => {
      // An untouched announcement is not saved again, so that Publish is refused if its author has changed it meanwhile.
      const isUntouched =
        announcement !== undefined && !state.isUnsaved && statusCommands[0]?.action === 'publish';
      const saves: WriteCommand[] = isUntouched ? [] : [{ action: 'save', kind: 'announcement', content }];
      state.submitWrite({ label: content.title, commands: [...saves, ...statusCommands], successMessage });
    })();
  }

  return {
    state,
    saveDraft: () => saveThenSubmit([], 'Draft saved on the Lead tab'),
    saveAnnouncement: () => saveThenSubmit([], 'Announcement saved'),
    submitAnnouncement: () =>
      saveThenSubmit([{ action: 'submit', kind: 'announcement' }], 'Submitted for review'),
    publishAnnouncement: () =>
      saveThenSubmit([{ action: 'publish', kind: 'announcement' }], 'Announcement published'),
    rejectAnnouncement: (reason: string) =>
      state.submitWrite({
        label: state.form.getValues('title'),
        commands: [{ action: 'reject', kind: 'announcement', content: { reason } }],
        successMessage: 'Sent back to its author',
      }),
  };
}

import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import type { RecordWrite } from '../../hooks/records/useRecordWriter';

export function buildRemoval({ title }: Announcement): Omit<RecordWrite, 'record'> {
  return {
    label: title,
    commands: [{ action: 'delete', kind: 'announcement' }],
    successMessage: 'Announcement removed',
    confirmation: {
      title: 'Remove this announcement?',
      message: `“${title}” will be gone for everyone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    },
  };
}

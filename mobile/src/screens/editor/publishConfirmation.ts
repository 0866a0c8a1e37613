import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import { listFilledRows } from '@prelude/domain/programs/programRows';
import type { ProgramContent, WorkingItem } from '@prelude/domain/programs/programSchemas';
import { describeSlots, listOpenSlots } from '@prelude/domain/programs/slots';
import type { Confirmation } from '../../components/overlays/confirmAction';

function describeCarriedItem({ type, hymnTitle, hymnNumber, text }: WorkingItem): string {
  return `• ${type === 'speaker' ? 'Topic' : ITEM_TYPE_LABELS[type]}: ${hymnTitle ?? hymnNumber ?? text}`;
}

/** Undefined when there is nothing to mention, so that a finished program publishes with one tap. */
export function buildPublishConfirmation(content: ProgramContent): Confirmation | undefined {
  const openSlots = listOpenSlots(content);
  const carriedLines = content.items.filter((item) => item.carriedOver).map(describeCarriedItem);
  const hasMeetingItems = listFilledRows(content.items).some(({ type }) => type !== 'note');
  const paragraphs = [
    content.noMeeting &&
      hasMeetingItems &&
      'It is set to “No ward meeting”, but still lists a meeting’s items. Members will see them.',
    openSlots.length > 0 && `It still needs ${describeSlots(openSlots)}. Members won’t see the open slots.`,
    carriedLines.length > 0 && ['From last time:', ...carriedLines].join('\n'),
  ].filter(Boolean);
  if (paragraphs.length === 0) return undefined;
  return {
    title: 'Publish this program?',
    message: paragraphs.join('\n\n'),
    confirmLabel: 'Publish',
    cancelLabel: 'Keep editing',
  };
}

import type { ProgramDetails, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { formatDate } from '@prelude/domain/time/dateLabels';
import type { BadgeProps } from '../../components/Badge';
import { getPendingBadge } from '../../components/pendingBadge';
import type { Local } from '../../services/queue/localRecords';

export function getProgramLabel({ date }: Pick<ProgramDetails, 'date'>): string {
  return `${formatDate(date, 'monthDay')} program`;
}

export function getProgramStatus(program: Local<WorkingProgram>, isUnsaved: boolean): BadgeProps {
  if (isUnsaved) return { label: 'Unsaved changes', tone: 'warning' };
  const pendingBadge = getPendingBadge(program);
  if (pendingBadge) return pendingBadge;
  if (program.status === 'draft') return { label: 'Draft', tone: 'warning' };
  return program.hasUnpublishedChanges
    ? { label: 'Unpublished changes', tone: 'warning' }
    : { label: 'Published', tone: 'success' };
}

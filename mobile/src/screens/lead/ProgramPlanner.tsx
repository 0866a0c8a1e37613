import { getProgramTitle } from '@prelude/domain/programs/programContent';
import type { ProgramContent, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { findNextToPrepare } from '@prelude/domain/programs/scheduling';
import { listOpenSlots } from '@prelude/domain/programs/slots';
import { formatDate, formatTime } from '@prelude/domain/time/dateLabels';
import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadMore } from '../../components/LoadMore';
import { DateTile } from '../../components/Tile';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useProgramDraft } from '../../hooks/records/useProgramDraft';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import type { Local } from '../../services/queue/localRecords';
import { getProgramStatus } from '../editor/programLabels';
import { NewProgramSheet } from './NewProgramSheet';
import { NextToPrepareCard } from './NextToPrepareCard';

function summarizeProgram(content: ProgramContent, today: string): string {
  if (content.date < today) return formatDate(content.date, 'monthDayYear');
  if (content.noMeeting) return 'No ward meeting';
  const openSlotCount = listOpenSlots(content).length;
  return openSlotCount > 0 ? `${openSlotCount} to fill` : formatTime(content.time);
}

function ProgramListRow({ program }: { program: Local<WorkingProgram> }) {
  const navigation = useRootNavigation();
  const { today } = useWard();
  const { values: content, isUnsaved } = useProgramDraft(program);
  const status = getProgramStatus(program, isUnsaved);
  const summary = summarizeProgram(content, today);
  return (
    <ListRow
      leading={<DateTile date={content.date} />}
      title={getProgramTitle(content)}
      details={[summary]}
      badge={status}
      trailingIcon={null}
      accessibleName={`${formatDate(content.date, 'monthDay')}, ${getProgramTitle(content)}, ${summary}, ${status.label}`}
      onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}
    />
  );
}

function DraftsReviewLink() {
  const navigation = useRootNavigation();
  const waitingCount = useAnnouncements().submitted.length;
  return (
    <ListCard>
      <ListRow
        icon="file-tray-full-outline"
        title="Drafts Review"
        badge={{ label: `${waitingCount || 'None'} waiting` }}
        trailingIcon={null}
        onPress={() => navigation.navigate('DraftsReview')}
      />
    </ListCard>
  );
}

export function ProgramPlanner() {
  const { ward, today } = useWard();
  const { programs, paging } = useWorkingPrograms();
  const [isCreating, setIsCreating] = useState(false);
  const [showsPast, setShowsPast] = useState(false);
  const upcomingPrograms = programs.filter(({ date }) => date >= today);
  const pastPrograms = programs.filter(({ date }) => date < today).reverse();
  const renderRow = (program: Local<WorkingProgram>) => <ProgramListRow key={program.id} program={program} />;

  return (
    <>
      <NextToPrepareCard
        {...findNextToPrepare(programs, today, ward.meetingWeekday)}
        onNewProgram={() => setIsCreating(true)}
      />
      <DraftsReviewLink />
      {programs.length > 0 && (
        <ListCard>
          {upcomingPrograms.map(renderRow)}
          {pastPrograms.length > 0 && (
            <ListRow
              icon="time-outline"
              title="Past programs"
              trailingIcon={showsPast ? 'chevron-up' : 'chevron-down'}
              onPress={() => setShowsPast(!showsPast)}
            />
          )}
          {showsPast && pastPrograms.map(renderRow)}
        </ListCard>
      )}
      {showsPast && <LoadMore label="Show earlier programs" paging={paging} />}
      {isCreating && <NewProgramSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

import { dateSchema } from '@prelude/domain/fields/fieldSchemas';
import { BUILT_IN_TEMPLATES, suggestTemplate } from '@prelude/domain/programs/builtInTemplates';
import { applyTemplate, applyWardTemplate, copyProgram } from '@prelude/domain/programs/copyProgram';
import { createBlankProgram, getProgramTitle } from '@prelude/domain/programs/programContent';
import type { ProgramContent, TemplateContent } from '@prelude/domain/programs/programSchemas';
import {
  findLatestMeetingBefore,
  findNextFreeMeetingDate,
  findProgramOnDate,
} from '@prelude/domain/programs/scheduling';
import { joinDetails } from '@prelude/domain/text/wording';
import { formatDate, formatTime } from '@prelude/domain/time/dateLabels';
import { useState } from 'react';
import { DividedList } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ErrorBanner } from '../../components/states/Banner';
import { useTemplates } from '../../hooks/records/useLists';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useAdapters } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { getProgramLabel } from '../editor/programLabels';
import { TakenDateBanner } from '../editor/TakenDateBanner';
import { CopySourceSheet } from './CopySourceSheet';

export function NewProgramSheet({ onClose }: { onClose: () => void }) {
  const { ward, today } = useWard();
  const { createId } = useAdapters();
  const navigation = useRootNavigation();
  const writer = useRecordWriter();
  const wardTemplates = useTemplates();
  const { programs } = useWorkingPrograms();
  const [date, setDate] = useState(() => findNextFreeMeetingDate(programs, today, ward.meetingWeekday));
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const schedule = { date, time: ward.meetingTime };
  const dateError = dateSchema.safeParse(date).error?.issues[0]?.message;
  const existingProgram = findProgramOnDate(programs, date);
  const latestProgram = findLatestMeetingBefore(programs, date);
  const suggestedTemplate = suggestTemplate(date);
  const otherBuiltInTemplates = Object.values(BUILT_IN_TEMPLATES).filter(
    (template) => template !== suggestedTemplate,
  );

  function openProgram(programId: string, startsFilling: boolean): void {
    onClose();
    navigation.navigate('ProgramEditor', { programId, startsFilling });
  }

  function createProgram(content: ProgramContent): void {
    const id = createId();
    writer.submitWrite({
      record: { id, revision: 0 },
      label: getProgramLabel(content),
      commands: [{ action: 'save', kind: 'program', content }],
      onQueued: () => openProgram(id, true),
    });
  }

  const createCopy = (source: ProgramContent) => createProgram(copyProgram(source, schedule, createId));
  const createFromTemplate = (template: TemplateContent) =>
    createProgram(applyTemplate(template, schedule, createId));

  if (isChoosingSource)
    return <CopySourceSheet onChoose={createCopy} onClose={() => setIsChoosingSource(false)} />;
  return (
    <Sheet title="New Program" subtitle={`Starts at ${formatTime(schedule.time)}`} onClose={onClose}>
      <DateTimeField
        mode="date"
        label="Date"
        value={date}
        initialValue={date}
        error={dateError}
        onChange={setDate}
      />
      <ErrorBanner message={writer.error} />
      {existingProgram && !writer.isBusy && (
        <TakenDateBanner date={date} onOpenProgram={() => openProgram(existingProgram.id, false)} />
      )}
      {!existingProgram && !dateError && (
        <DividedList>
          <ListRow
            icon="sparkles-outline"
            title={suggestedTemplate.name}
            badge={{ label: 'Suggested' }}
            trailingIcon={null}
            onPress={() => createFromTemplate(suggestedTemplate)}
          />
          {latestProgram && (
            <ListRow
              icon="copy-outline"
              title="Copy the latest"
              details={[
                joinDetails([formatDate(latestProgram.date, 'monthDay'), getProgramTitle(latestProgram)]),
              ]}
              onPress={() => createCopy(latestProgram)}
            />
          )}
          {programs.length > 0 && (
            <ListRow
              icon="albums-outline"
              title="Copy another program"
              onPress={() => setIsChoosingSource(true)}
            />
          )}
          {wardTemplates.map((template) => (
            <ListRow
              key={template.id}
              icon="documents-outline"
              title={template.name}
              onPress={() => createProgram(applyWardTemplate(template, schedule, createId))}
            />
          ))}
          {otherBuiltInTemplates.map((template) => (
            <ListRow
              key={template.name}
              icon="documents-outline"
              title={template.name}
              onPress={() => createFromTemplate(template)}
            />
          ))}
          <ListRow
            icon="document-outline"
            title="Blank program"
            onPress={() => createProgram(createBlankProgram(schedule))}
          />
        </DividedList>
      )}
    </Sheet>
  );
}

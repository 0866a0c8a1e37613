import { describeWeek } from '@prelude/domain/programs/currentProgram';
import { getProgramTitle } from '@prelude/domain/programs/programContent';
import type { ProgramDetails } from '@prelude/domain/programs/programSchemas';
import { joinDetails } from '@prelude/domain/text/wording';
import { formatDate, formatTime } from '@prelude/domain/time/dateLabels';
import { AppText } from '../AppText';
import { Column } from '../Stack';

export function ProgramHeading({ program, today }: { program: ProgramDetails; today: string }) {
  const year = program.date.slice(0, 4);
  const timeText = program.noMeeting ? program.title && 'No ward meeting' : formatTime(program.time);
  return (
    <Column gap="none" aria-live="polite">
      <AppText variant="badge" color="accent" isCentered>
        {joinDetails([describeWeek(program.date, today), !today.startsWith(year) && year])}
      </AppText>
      <AppText variant="display" role="heading" isCentered>
        {formatDate(program.date, 'monthDay')}
      </AppText>
      <AppText variant="detail" color="soft" isCentered>
        {joinDetails([getProgramTitle(program), timeText])}
      </AppText>
    </Column>
  );
}

import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { describeSlots, getFillProgress, listOpenSlots } from '@prelude/domain/programs/slots';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { useProgramDraft } from '../../hooks/records/useProgramDraft';
import { useRootNavigation } from '../../navigation/routes';
import type { Local } from '../../services/queue/localRecords';
import { getProgramStatus } from '../editor/programLabels';

interface NextToPrepareCardProps {
  date: string;
  /** Absent if `date` has no program yet. */
  program?: Local<WorkingProgram>;
  onNewProgram: () => void;
}

function CardHeading({ date, badge }: { date: string; badge?: BadgeProps }) {
  return (
    <Row gap="sm" wraps style={styles.heading}>
      <Column gap="none" style={styles.date}>
        <AppText variant="caption" color="soft">
          Next to prepare
        </AppText>
        <AppText variant="serifTitle" role="heading">
          {formatDate(date, 'weekdayMonthDay')}
        </AppText>
      </Column>
      {badge && <Badge {...badge} />}
    </Row>
  );
}

function StartedProgramCard({ program, onNewProgram }: Required<Omit<NextToPrepareCardProps, 'date'>>) {
  const navigation = useRootNavigation();
  const { values: content, isUnsaved } = useProgramDraft(program);
  const needs =
    content.items.length === 0 ? 'its hymns, prayers and speakers' : describeSlots(listOpenSlots(content));
  return (
    <Card>
      <CardHeading date={content.date} badge={getProgramStatus(program, isUnsaved)} />
      <ProgressBar label="Slots filled" progress={getFillProgress(content)} />
      <AppText variant="detail" color="soft">
        {needs ? `Needs ${needs}` : 'Ready to publish'}
      </AppText>
      <ButtonRow>
        <Button
          label="Continue"
          variant="primary"
          onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}
        />
        <Button label="New Program" icon="add" onPress={onNewProgram} />
      </ButtonRow>
    </Card>
  );
}

export function NextToPrepareCard({ date, program, onNewProgram }: NextToPrepareCardProps) {
  if (program) return <StartedProgramCard program={program} onNewProgram={onNewProgram} />;
  return (
    <Card>
      <CardHeading date={date} />
      <AppText variant="detail" color="soft">
        Not started yet. It takes about two minutes.
      </AppText>
      <Button label="New Program" variant="primary" icon="add" onPress={onNewProgram} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  date: { maxWidth: '100%' },
});

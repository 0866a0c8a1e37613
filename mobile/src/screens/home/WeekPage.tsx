import type { Program } from '@prelude/domain/programs/programSchemas';
import { formatMeetingTime } from '@prelude/domain/wards/meetingSchedule';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgramCards } from '../../components/program/ProgramCards';
import { ProgramHeading } from '../../components/program/ProgramHeading';
import { Column, Row } from '../../components/Stack';
import { Banner, ErrorBanner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { SwipeArea } from '../../components/SwipeArea';
import { useAction } from '../../hooks/useAction';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { loadWorkingProgramsBackTo } from '../../services/sync/earlierPages';
import type { useWeekSelection } from './useWeekSelection';

function EditorActions({ program }: { program: Program }) {
  const session = useSession();
  const navigation = useRootNavigation();
  const { runTask, error } = useAction();

  function openScreen(name: 'ProgramEditor' | 'Conducting'): void {
    runTask(async () => {
      await loadWorkingProgramsBackTo(session, program);
      navigation.navigate(name, { programId: program.id });
    });
  }

  return (
    <Card>
      <ErrorBanner message={error} />
      <ButtonRow>
        <Button label="Edit" icon="create-outline" onPress={() => openScreen('ProgramEditor')} />
        <Button label="Conduct" icon="mic-outline" onPress={() => openScreen('Conducting')} />
      </ButtonRow>
    </Card>
  );
}

function NoProgramCard() {
  const { isEditor, role } = useWard();
  const navigation = useRootNavigation();
  return (
    <MessageCard
      icon="book-outline"
      title="No program published yet"
      message={
        isEditor
          ? 'Build this week’s program, and everyone who follows the ward will see it here.'
          : 'It will appear here as soon as your ward publishes it. Check back closer to the meeting.'
      }
    >
      {isEditor && (
        <Button
          label="Prepare the program"
          variant="primary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Lead' })}
        />
      )}
      {role === 'admin' && (
        <Button
          label="Share the ward code"
          icon="qr-code-outline"
          onPress={() => navigation.navigate('WardCode')}
        />
      )}
    </MessageCard>
  );
}

export function WeekPage({ selection }: { selection: ReturnType<typeof useWeekSelection> }) {
  const { program, showPrevious, showNext } = selection;
  const { ward, today, isEditor } = useWard();
  const { openUrl } = useLinkActions();

  return (
    <SwipeArea onPrevious={showPrevious} onNext={showNext}>
      <Column>
        <Row gap="xs">
          <IconButton
            label="Previous week"
            icon="chevron-back"
            isDisabled={!showPrevious}
            onPress={() => showPrevious?.()}
          />
          <Column gap="none" fills>
            {program ? (
              <ProgramHeading program={program} today={today} />
            ) : (
              <>
                <AppText variant="display" role="heading" isCentered>
                  This week
                </AppText>
                <AppText variant="detail" color="soft" isCentered>
                  {formatMeetingTime(ward)}
                </AppText>
              </>
            )}
          </Column>
          <IconButton
            label="Next week"
            icon="chevron-forward"
            isDisabled={!showNext}
            onPress={() => showNext?.()}
          />
        </Row>
        {selection.isEarlierUnavailable && (
          <Banner
            tone="accent"
            icon="information-circle-outline"
            title="Earlier programs need a connection."
          />
        )}
        {!selection.isThisWeek && (
          <Button
            label="Go to this week"
            variant="primary"
            icon="today-outline"
            onPress={() => selection.showWeek()}
          />
        )}
        {program ? (
          <ProgramCards program={program} hymnUrlPattern={ward.hymnUrlPattern} onOpenUrl={openUrl} />
        ) : (
          <NoProgramCard />
        )}
        {program && isEditor && <EditorActions key={program.id} program={program} />}
      </Column>
    </SwipeArea>
  );
}

import { getProgramTitle } from '@prelude/domain/programs/programContent';
import { listFilledOfficers, toProgramRow } from '@prelude/domain/programs/programRows';
import type { WorkingItem, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { joinDetails, splitNonEmptyLines } from '@prelude/domain/text/wording';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { MessageCard } from '../../components/states/MessageCard';
import { useProgramDraft } from '../../hooks/records/useProgramDraft';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import type { RootScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { MissingRecordScreen } from '../status/MissingRecordScreen';
import { useScreenAwake } from './useScreenAwake';

interface ConductingRowProps {
  label: string;
  heading: string;
  details?: string[];
  privateLines?: string[];
}

function ConductingRow({ label, heading, details = [], privateLines = [] }: ConductingRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {label !== '' && (
        <AppText variant="strong" color="accent">
          {label}
        </AppText>
      )}
      <AppText variant="display" color={heading ? 'text' : 'soft'}>
        {heading || 'Not filled in'}
      </AppText>
      {details.length > 0 && <AppText variant="large">{details.join('\n')}</AppText>}
      {privateLines.length > 0 && (
        <View style={styles.privateLines}>
          <IconLine icon="lock-closed-outline" text="Private" />
          {privateLines.map((line, index) => (
            <AppText key={index} variant="large">
              {line}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

function renderItem(item: WorkingItem) {
  const { label, heading, details, hymnNumber } = toProgramRow(item);
  const privateLines = splitNonEmptyLines(item.privateNote ?? '');
  return (
    <ConductingRow
      key={item.id}
      label={label}
      heading={joinDetails([item.hymnTitle && hymnNumber?.toString(), heading])}
      details={details}
      privateLines={privateLines}
    />
  );
}

function ConductingView({ program }: { program: WorkingProgram }) {
  useScreenAwake();
  const draft = useProgramDraft(program);
  const content = draft.isOutdated ? program : draft.values;
  const officers = listFilledOfficers(content);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Conducting"
          subtitle={joinDetails([getProgramTitle(content), formatDate(content.date, 'monthDay')])}
        />
      }
    >
      {officers.length > 0 && (
        <ListCard>
          {officers.map(({ label, name }) => (
            <ConductingRow key={label} label={label} heading={name} />
          ))}
        </ListCard>
      )}
      {content.items.length > 0 ? (
        <ListCard>{content.items.map(renderItem)}</ListCard>
      ) : (
        <MessageCard
          icon="list-outline"
          title="No items yet"
          message="Add them in the editor, and the whole order will be here in large type."
        />
      )}
    </ScrollScreen>
  );
}

export function ConductingScreen({ route }: RootScreenProps<'Conducting'>) {
  const program = useWorkingPrograms().programs.find(({ id }) => id === route.params.programId);
  return program ? <ConductingView program={program} /> : <MissingRecordScreen title="Program" />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  privateLines: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
}));

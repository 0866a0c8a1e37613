import { OFFICER_FIELDS, OFFICER_LABELS } from '@prelude/domain/programs/officers';
import { getProgramTitle } from '@prelude/domain/programs/programContent';
import { findProgramOnDate } from '@prelude/domain/programs/scheduling';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OfficerGrid } from '../../components/program/OfficerGrid';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { DetailsSheet } from './DetailsSheet';
import { createSlotSheet, type ContentEditorProps } from './items/itemSheetState';
import { TakenDateBanner } from './TakenDateBanner';

export function DetailsCard({
  programId,
  content,
  onChange,
  onOpenSheet,
}: ContentEditorProps & { programId: string }) {
  const navigation = useRootNavigation();
  const otherPrograms = useWorkingPrograms().programs.filter(({ id }) => id !== programId);
  const conflictingProgram = findProgramOnDate(otherPrograms, content.date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = content.theme || 'Date, time, theme and stream link';
  const officers = OFFICER_FIELDS.filter((part) => !content.noMeeting || content[part] !== '').map(
    (part) => ({
      label: OFFICER_LABELS[part],
      name: content[part],
      onPress: () => onOpenSheet(createSlotSheet(content, { part })),
    }),
  );

  return (
    <>
      {conflictingProgram && (
        <TakenDateBanner
          date={content.date}
          onOpenProgram={() => navigation.push('ProgramEditor', { programId: conflictingProgram.id })}
        />
      )}
      <ListCard>
        <ListRow
          title={getProgramTitle(content)}
          details={[summary]}
          accessibleName={`Meeting details: ${getProgramTitle(content)}, ${summary}`}
          trailingIcon="create-outline"
          onPress={() => setIsSheetOpen(true)}
        />
        {officers.length > 0 && (
          <View style={styles.officers}>
            <OfficerGrid officers={officers} />
          </View>
        )}
      </ListCard>
      {isSheetOpen && (
        <DetailsSheet
          details={content}
          isDateTaken={conflictingProgram !== undefined}
          onChange={(changes) => onChange((current) => ({ ...current, ...changes }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ officers: { paddingVertical: spacing.md } });

import { OFFICER_FIELDS, OFFICER_LABELS } from '@prelude/domain/programs/officers';
import { getProgramTitle } from '@prelude/domain/programs/programContent';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OfficerGrid } from '../../components/program/OfficerGrid';
import { spacing } from '../../theme/tokens';
import { DetailsSheet } from './DetailsSheet';
import { createSlotSheet, type ContentEditorProps } from './items/itemSheetState';

export function DetailsCard({
  programId,
  content,
  onChange,
  onOpenSheet,
}: ContentEditorProps & { programId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const officers = OFFICER_FIELDS.filter((part) => !content.noMeeting || content[part] !== '').map(
    (part) => ({
      label: OFFICER_LABELS[part],
      name: content[part],
      onPress: () => onOpenSheet(createSlotSheet(content, { part })),
    }),
  );

  return (
    <>
      <ListCard>
        <ListRow
          title={getProgramTitle(content)}
          details={[content.theme || 'Date, time, theme and stream link']}
          accessibleName={`Meeting details: ${getProgramTitle(content)}`}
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
          programId={programId}
          details={content}
          onChange={(changes) => onChange((current) => ({ ...current, ...changes }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ officers: { paddingVertical: spacing.md } });

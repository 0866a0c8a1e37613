import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { listOpenSlots } from '@prelude/domain/programs/slots';
import { joinDetails } from '@prelude/domain/text/wording';
import { formatDate, formatTime } from '@prelude/domain/time/dateLabels';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ScreenFrame, useContentStyle } from '../../components/layouts/ScreenFrame';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Banner } from '../../components/states/Banner';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import type { Local } from '../../services/queue/localRecords';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes } from '../../theme/tokens';
import { RecordGate } from '../status/RecordGate';
import { RefusalBanner } from '../status/RefusalBanner';
import { ConnectionBanners, NoticeBanners } from '../status/StatusBanners';
import { DetailsCard } from './DetailsCard';
import { EditorMenu } from './EditorMenu';
import { ItemList } from './items/ItemList';
import { ItemSheets } from './items/ItemSheets';
import { createFillPass, type ItemSheetState } from './items/itemSheetState';
import { MemberPreview } from './MemberPreview';
import { getProgramStatus } from './programLabels';
import { useProgramEditor } from './useProgramEditor';

function ProgramEditor({
  program,
  startsFilling,
}: {
  program: Local<WorkingProgram>;
  startsFilling: boolean;
}) {
  const { isWide } = useTheme();
  const { userId } = useSession();
  const currentWard = useWard();
  const contentStyle = useContentStyle();
  const editor = useProgramEditor(program);
  const { content, updateContent } = editor;
  const openSlots = listOpenSlots(content);
  const [sheet, setSheet] = useState<ItemSheetState>(() =>
    startsFilling ? createFillPass(openSlots) : null,
  );
  const editorProps = { content, onChange: updateContent, onOpenSheet: setSheet };

  const header = (
    <ScreenHeader
      title={joinDetails([
        formatDate(content.date, 'shortWeekdayMonthDay'),
        !content.noMeeting && formatTime(content.time),
      ])}
      subtitle={joinDetails([
        getProgramStatus(program, editor.isUnsaved).label,
        openSlots.length > 0 && `${openSlots.length} to fill`,
      ])}
      action={<EditorMenu program={program} editor={editor} />}
    />
  );
  const footer = (
    <>
      <RefusalBanner recordId={program.id} localError={editor.error} />
      <ButtonRow>
        <Button label="Item" accessibleName="Add item" icon="add" onPress={() => setSheet({ type: 'add' })} />
        <Button label="Save draft" isDisabled={editor.isBusy} onPress={editor.saveProgram} />
        <Button
          label="Publish"
          variant="primary"
          isDisabled={editor.isBusy}
          onPress={editor.publishProgram}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenFrame header={header} footer={footer} maxWidth={isWide ? sizes.twoColumnWidth : undefined}>
      <View style={styles.columns}>
        <ItemList {...editorProps}>
          <ConnectionBanners />
          <NoticeBanners recordId={program.id} />
          {editor.isOutdated && (
            <Banner
              tone="warning"
              icon="information-circle-outline"
              title={program.updatedBy === userId ? 'Updated on another device' : 'Updated by another editor'}
              message="Your unsaved changes here are to an older version. Saving replaces the newer one, which stays in History."
            >
              <Button label="Use the newer version" onPress={() => void editor.discardChanges()} />
            </Banner>
          )}
          <DetailsCard {...editorProps} programId={program.id} />
        </ItemList>
        {isWide && (
          <ScrollView
            role="region"
            aria-label="Preview as a member"
            tabIndex={0}
            style={styles.preview}
            contentContainerStyle={contentStyle}
          >
            <MemberPreview content={content} currentWard={currentWard} />
          </ScrollView>
        )}
      </View>
      <ItemSheets {...editorProps} programId={program.id} sheet={sheet} />
    </ScreenFrame>
  );
}

export function ProgramEditorScreen({ route, navigation }: RootScreenProps<'ProgramEditor'>) {
  const { programId, startsFilling = false } = route.params;
  // Keeps the parameter out of the web URL, where a reload would start the pass again.
  useEffect(() => navigation.setParams({ startsFilling: undefined }), [navigation]);
  return (
    <RecordGate title="Program" records={useWorkingPrograms().programs} recordId={programId}>
      {(program) => program && <ProgramEditor program={program} startsFilling={startsFilling} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.twoColumnWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  preview: { flex: 1 },
});

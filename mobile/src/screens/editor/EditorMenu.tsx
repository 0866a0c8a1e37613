import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { SaveTemplateSheet } from '../templates/SaveTemplateSheet';
import { MemberPreview } from './MemberPreview';
import { getProgramLabel } from './programLabels';
import type { ProgramEditorState } from './useProgramEditor';

export function EditorMenu({ program, editor }: { program: WorkingProgram; editor: ProgramEditorState }) {
  const navigation = useRootNavigation();
  const currentWard = useWard();
  const [openSheet, setOpenSheet] = useState<'menu' | 'preview' | 'template' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const programId = program.id;

  return (
    <>
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={getProgramLabel(editor.content)}
          onClose={closeSheet}
          actions={[
            { label: 'Preview as a member', icon: 'eye-outline', onPress: () => setOpenSheet('preview') },
            {
              label: 'Conducting view',
              icon: 'mic-outline',
              onPress: () => navigation.navigate('Conducting', { programId }),
            },
            {
              label: 'Print',
              icon: 'print-outline',
              onPress: () => navigation.navigate('Print', { programId, view: 'working' }),
            },
            { label: 'Save as template', icon: 'documents-outline', onPress: () => setOpenSheet('template') },
            {
              label: 'History',
              icon: 'time-outline',
              onPress: () => navigation.navigate('ProgramHistory', { programId }),
            },
            editor.isUnsaved && {
              label: 'Discard unsaved changes',
              icon: 'arrow-undo-outline',
              isDestructive: true,
              onPress: () => void editor.discardChanges(),
            },
            program.status === 'published'
              ? {
                  label: 'Unpublish',
                  icon: 'eye-off-outline',
                  isDestructive: true,
                  onPress: editor.unpublishProgram,
                }
              : {
                  label: 'Delete draft',
                  icon: 'trash-outline',
                  isDestructive: true,
                  onPress: editor.deleteProgram,
                },
          ]}
        />
      )}
      {openSheet === 'preview' && (
        <Sheet title="Preview" subtitle="As a member will see it" onClose={closeSheet}>
          <MemberPreview content={editor.content} currentWard={currentWard} />
        </Sheet>
      )}
      {openSheet === 'template' && <SaveTemplateSheet source={editor.content} onClose={closeSheet} />}
    </>
  );
}

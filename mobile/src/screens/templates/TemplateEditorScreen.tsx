import { createBlankProgram } from '@prelude/domain/programs/programContent';
import {
  templateContentSchema,
  type Template,
  type TemplateContent,
} from '@prelude/domain/programs/programSchemas';
import { useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/layouts/ScreenFrame';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { Row } from '../../components/Stack';
import { useDraft } from '../../hooks/records/useDraft';
import { useTemplates } from '../../hooks/records/useLists';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { confirmDiscard } from '../editor/confirmDiscard';
import { ItemList } from '../editor/items/ItemList';
import { ItemSheets } from '../editor/items/ItemSheets';
import type { ContentEditorProps, ItemSheetState } from '../editor/items/itemSheetState';
import { describeFirstIssue, getFieldErrors } from '../editor/validationMessages';
import { RecordGate } from '../status/RecordGate';
import { RefusalBanner } from '../status/RefusalBanner';
import { NoticeBanners } from '../status/StatusBanners';

function TemplateEditor({ template }: { template: Template }) {
  const { ward, today } = useWard();
  const goBack = useGoBack();
  const writer = useRecordWriter();
  const draft = useDraft<TemplateContent>({
    key: template.id,
    kind: 'template',
    savedValues: template,
    savedRevision: template.revision,
  });
  const [sheet, setSheet] = useState<ItemSheetState>(null);
  const { values } = draft;
  const parsed = templateContentSchema.safeParse(values);
  const errors = getFieldErrors(templateContentSchema, values);
  const write = {
    record: { id: template.id, revision: draft.baseRevision },
    label: values.name,
    onQueued: draft.discard,
    onDone: goBack,
  };

  const blankProgram = createBlankProgram({ date: today, time: ward.meetingTime });
  const editorProps: ContentEditorProps = {
    isTemplate: true,
    content: { ...blankProgram, items: values.items },
    onChange: (computeContent) =>
      draft.update((current) => ({
        ...current,
        items: computeContent({ ...blankProgram, items: current.items }).items,
      })),
    onOpenSheet: setSheet,
  };

  function saveTemplate(): void {
    if (parsed.success)
      writer.submitWrite({
        ...write,
        commands: [{ action: 'save', kind: 'template', content: parsed.data }],
        successMessage: 'Template saved',
      });
  }

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard('template')) draft.discard();
  }

  function deleteTemplate(): void {
    writer.submitWrite({
      ...write,
      commands: [{ action: 'delete', kind: 'template' }],
      successMessage: 'Template deleted',
      confirmation: {
        title: `Delete ${template.name}?`,
        message: 'Programs that were made from it stay as they are.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
    });
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title="Edit template"
          subtitle={draft.isUnsaved ? 'Unsaved changes' : undefined}
          action={
            <Row gap="xs">
              {draft.isUnsaved && (
                <IconButton
                  label="Discard unsaved changes"
                  icon="arrow-undo-outline"
                  onPress={() => void discardChanges()}
                />
              )}
              <IconButton label="Delete template" icon="trash-outline" onPress={deleteTemplate} />
            </Row>
          }
        />
      }
      footer={
        <>
          <RefusalBanner
            recordId={template.id}
            localError={
              parsed.error && errors.items ? describeFirstIssue(parsed.error, values.items) : writer.error
            }
          />
          <ButtonRow>
            <Button
              label="Item"
              accessibleName="Add item"
              icon="add"
              onPress={() => setSheet({ type: 'add' })}
            />
            <Button
              label="Save template"
              variant="primary"
              isBusy={writer.isBusy}
              isDisabled={!parsed.success}
              onPress={saveTemplate}
            />
          </ButtonRow>
        </>
      }
    >
      <ItemList {...editorProps}>
        <NoticeBanners recordId={template.id} />
        <Card>
          <TextField
            label="Template name"
            value={values.name}
            error={errors.name}
            onChangeText={(name) => draft.update((current) => ({ ...current, name }))}
          />
          <TextField
            label="Title on the program"
            placeholder="Sacrament meeting"
            value={values.title}
            error={errors.title}
            onChangeText={(title) => draft.update((current) => ({ ...current, title }))}
          />
        </Card>
      </ItemList>
      <ItemSheets {...editorProps} programId={template.id} sheet={sheet} />
    </ScreenFrame>
  );
}

export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>) {
  return (
    <RecordGate title="Template" records={useTemplates()} recordId={route.params.templateId}>
      {(template) => template && <TemplateEditor template={template} />}
    </RecordGate>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@prelude/domain/limits';
import { createTemplate } from '@prelude/domain/programs/copyProgram';
import { templateContentSchema, type TemplateContent } from '@prelude/domain/programs/programSchemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Sheet } from '../../components/overlays/Sheet';
import { ErrorBanner } from '../../components/states/Banner';
import { useTemplates } from '../../hooks/records/useLists';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useAdapters } from '../../hooks/useServices';

const nameSchema = templateContentSchema.pick({ name: true });

interface SaveTemplateSheetProps {
  source: Omit<TemplateContent, 'name'>;
  onClose: () => void;
  onCreated?: (templateId: string) => void;
}

export function SaveTemplateSheet({ source, onClose, onCreated }: SaveTemplateSheetProps) {
  const { createId } = useAdapters();
  const writer = useRecordWriter();
  const isAtLimit = useTemplates().length >= LIMITS.templatesPerWard;
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: '' } });

  const saveTemplate = form.handleSubmit(({ name }) => {
    const id = createId();
    // The items of a built-in template have placeholder ids, which the server would refuse.
    const items = source.items.map((item) => ({ ...item, id: createId() }));
    writer.submitWrite({
      record: { id, revision: 0 },
      label: name,
      commands: [{ action: 'save', kind: 'template', content: createTemplate(name, { ...source, items }) }],
      successMessage: 'Template saved',
      onQueued: () => {
        onClose();
        onCreated?.(id);
      },
    });
  });

  return (
    <Sheet
      title="Save as template"
      onClose={onClose}
      footer={
        <Button
          label="Save template"
          variant="primary"
          isDisabled={isAtLimit}
          onPress={() => void saveTemplate()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Template name"
        hint="It keeps the order, hymns and text, without people or private notes."
        autoFocus
        onSubmitEditing={() => void saveTemplate()}
      />
      <ErrorBanner
        message={
          isAtLimit
            ? `A ward can keep up to ${LIMITS.templatesPerWard} templates. Delete one first.`
            : writer.error
        }
      />
    </Sheet>
  );
}

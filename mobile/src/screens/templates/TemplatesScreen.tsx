import { BUILT_IN_TEMPLATES } from '@prelude/domain/programs/builtInTemplates';
import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import type { TemplateContent } from '@prelude/domain/programs/programSchemas';
import { formatCount } from '@prelude/domain/text/wording';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { getPendingBadge } from '../../components/pendingBadge';
import { ICON_BY_ITEM_TYPE } from '../../components/program/itemIcons';
import { SectionHeading } from '../../components/SectionHeading';
import { MessageCard } from '../../components/states/MessageCard';
import { useTemplates } from '../../hooks/records/useLists';
import { useRootNavigation } from '../../navigation/routes';
import { StatusBanners } from '../status/StatusBanners';
import { SaveTemplateSheet } from './SaveTemplateSheet';

function BuiltInTemplateSheet({ template, onClose }: { template: TemplateContent; onClose: () => void }) {
  const navigation = useRootNavigation();
  const [isNaming, setIsNaming] = useState(false);
  if (isNaming) {
    return (
      <SaveTemplateSheet
        source={template}
        onClose={onClose}
        onCreated={(templateId) => navigation.navigate('TemplateEditor', { templateId })}
      />
    );
  }
  return (
    <Sheet
      title={template.name}
      subtitle="Built in"
      onClose={onClose}
      footer={<Button label="Make your own version" variant="primary" onPress={() => setIsNaming(true)} />}
    >
      {template.items.map((item) => (
        <IconLine
          key={item.id}
          icon={ICON_BY_ITEM_TYPE[item.type]}
          text={item.text || ITEM_TYPE_LABELS[item.type]}
        />
      ))}
    </Sheet>
  );
}

export function TemplatesScreen() {
  const navigation = useRootNavigation();
  const templates = useTemplates();
  const [builtInTemplate, setBuiltInTemplate] = useState<TemplateContent | null>(null);

  return (
    <ScrollScreen header={<ScreenHeader title="Templates" />}>
      <StatusBanners />
      {templates.length === 0 ? (
        <MessageCard
          icon="documents-outline"
          title="No templates of your own yet"
          message="Start from a built-in one below, or choose Save as template in any program."
        />
      ) : (
        <ListCard>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              icon="documents-outline"
              title={template.name}
              details={[formatCount(template.items.length, 'item')]}
              badge={getPendingBadge(template)}
              onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
            />
          ))}
        </ListCard>
      )}
      <SectionHeading title="Built in" />
      <ListCard>
        {Object.values(BUILT_IN_TEMPLATES).map((template) => (
          <ListRow
            key={template.name}
            icon="document-text-outline"
            title={template.name}
            details={[formatCount(template.items.length, 'item')]}
            onPress={() => setBuiltInTemplate(template)}
          />
        ))}
      </ListCard>
      {builtInTemplate && (
        <BuiltInTemplateSheet template={builtInTemplate} onClose={() => setBuiltInTemplate(null)} />
      )}
    </ScrollScreen>
  );
}

import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Stack';

export function PrivateNotesCard({ items }: { items: readonly WorkingItem[] }) {
  const itemsWithNote = items.filter((item) => item.privateNote);
  if (itemsWithNote.length === 0) return null;
  return (
    <Card title="Private notes">
      {itemsWithNote.map(({ id, type, privateNote }) => (
        <Column key={id} gap="xs">
          <IconLine icon="lock-closed-outline" text={ITEM_TYPE_LABELS[type]} />
          <AppText>{privateNote}</AppText>
        </Column>
      ))}
    </Card>
  );
}

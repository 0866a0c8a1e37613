import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { isCarriedHymn, isOpenItem, toSlot } from '@prelude/domain/programs/slots';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { useContentStyle } from '../../../components/layouts/ScreenFrame';
import { Column } from '../../../components/Stack';
import { LoadingCard, MessageCard } from '../../../components/states/MessageCard';
import { createModuleHook } from '../../../hooks/createModuleHook';
import { spacing } from '../../../theme/tokens';
import { ItemRow } from './ItemRow';
import { createSlotSheet, type ContentEditorProps } from './itemSheetState';

const useReorderableListModule = createModuleHook(() => import('./ReorderableList'));

/** `children` scroll with the list, above its first item. */
export function ItemList({
  content,
  onChange,
  onOpenSheet,
  isTemplate = false,
  children,
}: ContentEditorProps & { children: ReactNode }) {
  const contentStyle = useContentStyle();
  const { module, error } = useReorderableListModule();
  if (error) throw error;
  if (!module) {
    return (
      <Column fills style={contentStyle}>
        <LoadingCard label="Opening the editor…" />
      </Column>
    );
  }

  function openItem(item: WorkingItem): void {
    const needsValue = (isOpenItem(item) || isCarriedHymn(item)) && !isTemplate;
    onOpenSheet(needsValue ? createSlotSheet(content, toSlot(item)) : { type: 'item', itemId: item.id });
  }

  return (
    <module.ReorderableList
      entries={content.items}
      onReorder={(items) => onChange((current) => ({ ...current, items }))}
      renderEntry={({ item, drag, isActive }) => (
        <CardSegment index={content.items.indexOf(item)} count={content.items.length} isDragged={isActive}>
          <ItemRow item={item} isTemplate={isTemplate} onPress={() => openItem(item)} onDragStart={drag} />
        </CardSegment>
      )}
      header={<Column style={styles.header}>{children}</Column>}
      emptyContent={
        <MessageCard
          icon="list-outline"
          title="No items yet"
          message="Tap Item below to add hymns, prayers and speakers."
        />
      }
      contentStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });

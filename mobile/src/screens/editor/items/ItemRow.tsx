import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import { toProgramRow } from '@prelude/domain/programs/programRows';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { getSlotKind, isOpenItem } from '@prelude/domain/programs/slots';
import { formatCount, splitNonEmptyLines } from '@prelude/domain/text/wording';
import { Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ICON_BY_ITEM_TYPE } from '../../../components/program/itemIcons';
import { Column, Row } from '../../../components/Stack';
import { NumberTile } from '../../../components/Tile';
import { sizes, spacing } from '../../../theme/tokens';

// Without touchAction, a browser scrolls the list instead of dragging the row.
const BROWSER_HANDLE_STYLE =
  Platform.OS === 'web' ? ({ touchAction: 'none', userSelect: 'none' } as ViewStyle) : undefined;
// react-native-web otherwise delays onPressIn by 50 ms.
const BROWSER_HANDLE_PROPS = Platform.OS === 'web' ? { delayPressIn: 0 } : {};

interface ItemRowProps {
  item: WorkingItem;
  isTemplate: boolean;
  onPress: () => void;
  onDragStart: () => void;
}

function getRowText(item: WorkingItem, isTemplate: boolean) {
  const { label, heading, details } = toProgramRow(item);
  const typeLabel = ITEM_TYPE_LABELS[item.type];
  if (item.type === 'sacrament') return { title: typeLabel, details };
  if (item.type === 'note' && heading === '')
    return { caption: typeLabel, title: '+ Write a note', titleColor: 'accent' as const, details };
  if (!isOpenItem(item)) return { caption: label, title: heading, details };
  if (isTemplate) return { title: typeLabel, details: [heading, ...details] };
  const choice = item.type === 'musicalNumber' ? 'performers' : `a ${getSlotKind(item.type)}`;
  return {
    caption: label,
    title: `+ Choose ${choice}`,
    titleColor: 'accent' as const,
    details: [heading, ...details],
  };
}

export function ItemRow({ item, isTemplate, onPress, onDragStart }: ItemRowProps) {
  const { details, ...text } = getRowText(item, isTemplate);
  const privateLineCount = splitNonEmptyLines(item.privateNote ?? '').length;
  return (
    <Row gap="none">
      <Column fills>
        <ListRow
          {...text}
          details={
            privateLineCount > 0 ? [...details, formatCount(privateLineCount, 'private note')] : details
          }
          icon={ICON_BY_ITEM_TYPE[item.type]}
          leading={item.hymnNumber === null ? undefined : <NumberTile value={item.hymnNumber} />}
          badge={item.carriedOver ? { label: 'From last time', tone: 'warning' } : null}
          trailingIcon={null}
          onPress={onPress}
        />
      </Column>
      {/* Hidden from assistive technology, which uses Move up and Move down in the item's sheet. */}
      <Pressable
        {...BROWSER_HANDLE_PROPS}
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        onPressIn={onDragStart}
        style={[styles.handle, BROWSER_HANDLE_STYLE]}
      >
        <Icon name="reorder-two-outline" color="soft" />
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    marginRight: -spacing.md,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

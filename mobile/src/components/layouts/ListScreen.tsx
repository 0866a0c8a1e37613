import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { CardSegment } from '../Card';
import { Column } from '../Stack';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ListScreenProps<Entry> extends Omit<ScreenFrameProps, 'children'> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  /** "cards" spaces entries that draw their own card; "rows" joins them into one. */
  layout: 'cards' | 'rows';
  /** Scrolls with the list, above its first entry. */
  children?: ReactNode;
  emptyContent?: ReactElement | null;
  endContent?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ListScreen<Entry>({
  entries,
  getKey,
  renderEntry,
  layout,
  children,
  emptyContent,
  endContent,
  onRefresh,
  ...frameProps
}: ListScreenProps<Entry>) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={entries}
        keyExtractor={getKey}
        renderItem={({ item, index }) =>
          layout === 'cards' ? (
            <View style={styles.spaced}>{renderEntry(item)}</View>
          ) : (
            <CardSegment index={index} count={entries.length}>
              {renderEntry(item)}
            </CardSegment>
          )
        }
        ListHeaderComponent={<Column style={styles.spaced}>{children}</Column>}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={<Column>{endContent}</Column>}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });

import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../AppText';
import { Divider } from '../Card';

interface SheetListProps<Entry> {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  /** The list scrolls back to its top when this changes. */
  resetKey: string;
  emptyMessage?: string;
}

/** The search results inside a sheet that has `hasList`. */
export function SheetList<Entry>({ entries, renderEntry, resetKey, emptyMessage }: SheetListProps<Entry>) {
  const list = useRef<FlatList<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  return (
    <FlatList
      ref={list}
      data={entries}
      // Rows hold no state, so index keys let each keystroke update them in place instead of remounting them.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item }) => renderEntry(item)}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<AppText color="soft">{emptyMessage}</AppText>}
      initialNumToRender={8}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}

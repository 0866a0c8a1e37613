import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../AppText';
import { Divider } from '../Card';

// As a component, it would get the entry above it as a prop, and render again with each new result.
const DIVIDER = <Divider />;

interface SheetListProps<Entry> {
  entries: readonly Entry[];
  renderEntry: (entry: Entry, index: number) => ReactElement;
  /** The list scrolls back to its top when this changes. */
  resetKey: string;
  emptyMessage?: string;
}

/** The search results inside a sheet that has `hasList`. */
export function SheetList<Entry>({ entries, renderEntry, resetKey, emptyMessage }: SheetListProps<Entry>) {
  const list = useRef<FlatList<Entry>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollToTop = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [resetKey]);

  return (
    <FlatList
      ref={list}
      data={entries}
      // Rows hold no state, so index keys let each keystroke update them in place instead of remounting them.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item, index }) => renderEntry(item, index)}
      ItemSeparatorComponent={DIVIDER}
      ListEmptyComponent={<AppText color="soft">{emptyMessage}</AppText>}
      initialNumToRender={8}
      // Rows off screen are rendered only once the user scrolls, so typing does not pay for them.
      windowSize={isScrolled ? 7 : 1.1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
    />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// The library's default spring delays onDragEnd by over half a second.
const DROP_SPRING = { damping: 40, mass: 0.5, stiffness: 800, energyThreshold: 1e-4 };

// The drag gesture covers the whole list. Until a handle is pressed, scrolling and swiping back must activate first.
const ACTIVATION_DISTANCE = { idle: 20, dragging: 1 };

// In a browser, the list's own scroll gesture would win over the drag. Browser scrolling works without it.
const BROWSER_PROPS = Platform.OS === 'web' ? { enabled: false, activationDistance: 0 } : {};

interface ReorderableListProps<Entry> {
  entries: Entry[];
  onReorder: (entries: Entry[]) => void;
  renderEntry: (params: RenderItemParams<Entry>) => ReactNode;
  header: ReactElement;
  emptyContent: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

/** The only module that imports gesture-handler and reanimated, so the web build loads them with the editor. */
export function ReorderableList<Entry extends { id: string }>({
  entries,
  onReorder,
  renderEntry,
  header,
  emptyContent,
  contentStyle,
}: ReorderableListProps<Entry>) {
  const [isDragging, setIsDragging] = useState(false);

  function handleDragEnd({ data, from, to }: DragEndParams<Entry>): void {
    setIsDragging(false);
    if (from !== to) onReorder(data);
  }

  return (
    <GestureHandlerRootView style={styles.filling}>
      <DraggableFlatList
        activationDistance={isDragging ? ACTIVATION_DISTANCE.dragging : ACTIVATION_DISTANCE.idle}
        {...BROWSER_PROPS}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={handleDragEnd}
        animationConfig={DROP_SPRING}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        containerStyle={styles.filling}
        style={styles.filling}
        contentContainerStyle={contentStyle}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });

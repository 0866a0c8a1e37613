import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function Card({ title, children, style, ...viewProps }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.surface, styles.top, styles.bottom, styles.shadow, styles.padded, style]}
    >
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface CardSegmentProps {
  index: number;
  count: number;
  isDragged?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Together, the segments look like a ListCard. */
export function CardSegment({ index, count, isDragged = false, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        index === 0 && styles.top,
        index === count - 1 && styles.bottom,
        isDragged && styles.dragged,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  shadow: { boxShadow: `0 6px 18px ${colors.shadow}` },
  dragged: {
    backgroundColor: colors.sheet,
    borderRadius: radius.control,
    boxShadow: `0 0 0 2px ${colors.accent}`,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs, gap: spacing.none },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));

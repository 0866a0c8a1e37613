import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { removeLayer, upsertLayer } from './overlayStore';
import { SlideIn } from './SlideIn';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** A control beside the Close button. */
  action?: ReactNode;
  footer?: ReactNode;
  /** For children that hold their own scrolling list: the sheet gets a fixed height, and does not scroll. */
  hasList?: boolean;
  children: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, action, footer, hasList = false, children }: SheetProps) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <SlideIn
      style={[
        styles.panel,
        hasList && styles.tall,
        { paddingBottom: Math.max(insets.bottom, hasList ? 0 : spacing.lg) },
      ]}
    >
      <Row gap="sm" style={styles.section}>
        <Column gap="none" fills>
          <AppText variant={isCompact ? 'label' : 'title'} role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color="soft">
              {subtitle}
            </AppText>
          )}
        </Column>
        {action}
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Row>
      {hasList ? (
        <Column fills style={styles.section}>
          {children}
        </Column>
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <Column style={styles.section}>{children}</Column>
        </ScrollView>
      )}
      {Boolean(footer) && (
        <Column gap="sm" style={styles.section}>
          {footer}
        </Column>
      )}
    </SlideIn>
  );
}

/**
 * Open while mounted on a focused screen. Its children render inside OverlayHost,
 * outside the screen's contexts, so they take what they need as props.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused)
      upsertLayer({ id, label: props.title, onClose: props.onClose, content: <SheetPanel {...props} /> });
    else removeLayer(id);
  });
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return null;
}

const useStyles = createStyles(({ colors, isWide }) => ({
  panel: {
    width: '100%',
    maxWidth: sizes.columnWidth,
    maxHeight: isWide ? '88%' : '100%',
    alignSelf: 'center',
    marginTop: 'auto',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
    ...(isWide && { marginBottom: 'auto', borderRadius: radius.sheet }),
  },
  tall: { height: sizes.columnWidth + sizes.row },
  section: { paddingHorizontal: spacing.lg },
}));

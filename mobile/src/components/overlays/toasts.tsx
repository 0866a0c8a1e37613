import { memo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStyles } from '../../theme/createStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';
import { SlideIn } from './SlideIn';

const VISIBILITY_MS = { plain: 3500, withAction: 10_000 };
/** The library's own animation starts below the screen and crosses the tab bar, where it intercepts taps. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastContent {
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

function ToastCard({ title, message, icon = 'checkmark-circle', action }: ToastContent) {
  const styles = useStyles();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <SlideIn role="status" style={styles.toast}>
      <Icon name={icon} />
      <Column gap="none" fills>
        <AppText variant="strong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="detail" color="soft">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button label={action.label} onPress={runAction} />}
    </SlideIn>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** The most recently mounted host shows the toasts, so the one inside a modal takes over while it is open. */
export const ToastHost = memo(function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      type="card"
      position="bottom"
      bottomOffset={insets.bottom + sizes.row + spacing.xxl}
      animationConfig={NO_ANIMATION}
    />
  );
});

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
  const visibilityTime = content.action ? VISIBILITY_MS.withAction : VISIBILITY_MS.plain;
  // Deferred, so that a sheet closed by the same press does not unmount the host that got the toast.
  setTimeout(() => Toast.show({ type: 'card', props: content, visibilityTime }));
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    width: '92%',
    maxWidth: sizes.dialogWidth,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.sheet,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));

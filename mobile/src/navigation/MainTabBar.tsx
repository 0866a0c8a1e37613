import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { FrostedBar } from '../components/layouts/FrostedBar';
import { Touchable } from '../components/Touchable';
import { useAnnouncements, useUnreadAnnouncements } from '../hooks/records/useAnnouncements';
import { useWard } from '../hooks/useWard';
import { createStyles } from '../theme/createStyles';
import { TEXT_VARIANTS } from '../theme/textStyles';
import { useTheme } from '../theme/ThemeProvider';
import { radius, sizes, spacing } from '../theme/tokens';
import type { TabRoutes } from './routes';

const ICONS_BY_TAB: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Program: { active: 'book', inactive: 'book-outline' },
  Announcements: { active: 'megaphone', inactive: 'megaphone-outline' },
  Missionaries: { active: 'earth', inactive: 'earth-outline' },
  Lead: { active: 'clipboard', inactive: 'clipboard-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

/** The mean advance of a character in the tab labels, at their unscaled size. */
const LABEL_CHARACTER_WIDTH = 6.8;

function useTabCounts(): Partial<Record<keyof TabRoutes, { count: number; noun: string }>> {
  const { isEditor } = useWard();
  const { published, submitted } = useAnnouncements();
  return {
    Announcements: { count: useUnreadAnnouncements(published).length, noun: 'new' },
    Lead: { count: isEditor ? submitted.length : 0, noun: 'to review' },
  };
}

export function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const countsByTab = useTabCounts();

  const names = state.routeNames as (keyof TabRoutes)[];
  const labelsWidth =
    names.join('').length * LABEL_CHARACTER_WIDTH * textScale * fontScale + (names.length + 1) * spacing.sm;
  const showsLabels = labelsWidth <= Math.min(width, sizes.columnWidth);

  return (
    <FrostedBar
      role="navigation"
      style={styles.bar}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        {names.map((name, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'accent' : 'soft';
          const { count = 0, noun } = countsByTab[name] ?? {};
          return (
            <Touchable
              key={name}
              role="tab"
              label={count > 0 ? `${name}, ${count} ${noun}` : name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={ICONS_BY_TAB[name][isActive ? 'active' : 'inactive']}
                color={color}
                size={showsLabels ? spacing.xl : sizes.largeIcon}
              />
              {showsLabels && (
                <AppText variant="tab" color={color}>
                  {name}
                </AppText>
              )}
              {count > 0 && (
                <Text allowFontScaling={false} style={styles.count}>
                  {count > 9 ? '9+' : count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </FrostedBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', bottom: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  count: {
    ...TEXT_VARIANTS.tab,
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: spacing.sm,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.onBrand,
    backgroundColor: colors.gradientEnd,
  },
}));

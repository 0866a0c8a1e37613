import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlays/Sheet';
import { Row } from '../../components/Stack';
import { TextSizeControl } from '../../components/TextSizeControl';
import { Touchable } from '../../components/Touchable';
import { usePreference } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, spacing } from '../../theme/tokens';
import { WardSwitcherSheet } from './WardSwitcherSheet';

export function HomeHeader({ programId }: { programId: string | undefined }) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const { ward } = useWard();
  const navigation = useRootNavigation();
  const [textScale, setTextScale] = usePreference('textScale');
  const [openSheet, setOpenSheet] = useState<'wards' | 'textSize' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row gap="sm">
      <View style={styles.switcherCell}>
        <Touchable
          label={`${ward.name}. Switch ward`}
          onPress={() => setOpenSheet('wards')}
          style={styles.switcher}
        >
          <AppText variant={isCompact ? 'tab' : 'strong'} numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {ward.name}
          </AppText>
          <Icon name="chevron-down" color="text" size={sizes.smallIcon} />
        </Touchable>
      </View>
      <IconButton label="Text size" icon="text-outline" onPress={() => setOpenSheet('textSize')} />
      {programId !== undefined && (
        <IconButton
          label="Print or share"
          icon="print-outline"
          onPress={() => navigation.navigate('Print', { programId, view: 'published' })}
        />
      )}

      {openSheet === 'wards' && <WardSwitcherSheet onClose={closeSheet} />}
      {openSheet === 'textSize' && (
        <Sheet title="Text size" subtitle="On top of your device’s own setting" onClose={closeSheet}>
          <TextSizeControl value={textScale} onChange={setTextScale} />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  switcherCell: { flex: 1, alignItems: 'flex-start' },
  switcher: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
}));

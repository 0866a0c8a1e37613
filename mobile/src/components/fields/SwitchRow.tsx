import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Stack';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled = false }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row>
      {/* The text enlarges the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => isDisabled || onChange(!value)}
        style={styles.text}
      >
        <AppText variant="strong" color={isDisabled ? 'soft' : 'text'}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="soft">
            {hint}
          </AppText>
        )}
      </Pressable>
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.fieldEdge, true: colors.gradientStart }}
        thumbColor={colors.onBrand}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.onBrand, style: styles.browserSwitch })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: sizes.field, justifyContent: 'center', paddingVertical: spacing.sm },
  browserSwitch: { height: spacing.xl },
});

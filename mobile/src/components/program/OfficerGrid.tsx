import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface Officer {
  label: string;
  /** Empty for a slot that an editor has yet to fill. */
  name: string;
  onPress?: () => void;
}

function OfficerCell({ label, name, onPress }: Officer) {
  const styles = useStyles();
  const content = (
    <>
      <AppText variant="caption" color="soft">
        {label}
      </AppText>
      <AppText variant="strong" color={name ? 'text' : 'accent'}>
        {name || '+ Choose'}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.cell}>{content}</View>;
  return (
    <Touchable label={`${label}, ${name || 'Choose'}`} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  );
}

export function OfficerGrid({ officers }: { officers: readonly Officer[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {officers.map((officer) => (
        <OfficerCell key={officer.label} {...officer} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isCompact }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, marginBottom: -spacing.xs },
  cell: { width: isCompact ? '100%' : '50%', minHeight: sizes.touchTarget, paddingRight: spacing.sm },
}));

import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

/** Sits directly on the landscape, where only the main text colour has enough contrast. */
export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, paddingHorizontal: spacing.xs } });

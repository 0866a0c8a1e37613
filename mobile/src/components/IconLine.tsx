import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconLineProps {
  icon: IconName;
  text: string;
  link?: { label: string; onPress: () => void };
}

export function IconLine({ icon, text, link }: IconLineProps) {
  const content = (
    <>
      <Icon name={icon} size={sizes.smallIcon} />
      <AppText variant={link ? 'strong' : 'body'} color={link ? 'accent' : 'soft'}>
        {text}
      </AppText>
    </>
  );
  if (!link) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable {...link} style={[styles.line, styles.link]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});

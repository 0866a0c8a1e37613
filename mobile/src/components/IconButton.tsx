import { createStyles } from '../theme/createStyles';
import { radius, sizes } from '../theme/tokens';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'frosted' | 'primary' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'frosted',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, variant === 'frosted' && styles.frosted]}
    >
      {variant === 'primary' && <BrandGradient />}
      <Icon name={icon} color={variant === 'primary' ? 'onBrand' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  frosted: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardEdge },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>) {
  const message = error || hint;
  if (!message) return null;
  return (
    <AppText variant="detail" color={error ? 'danger' : 'soft'} role={error ? 'alert' : undefined}>
      {message}
    </AppText>
  );
}

/** The label above a control, and the hint or error under it. */
export function FieldFrame({
  label,
  hint,
  error,
  isLabelHidden = false,
  children,
}: FieldProps & { isLabelHidden?: boolean; children: ReactNode }) {
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

interface FieldBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ hasError = false, isFocused = false, children }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));

import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { scaleTextStyle } from '../../theme/textStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, icon, isLabelHidden, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} color="soft" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.soft}
          keyboardAppearance={scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </FieldBox>
    </FieldFrame>
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      placeholder={props.label}
      icon="search-outline"
      isLabelHidden
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, textScale }) => {
  // A line height would misalign the caret of a single-line input on iOS.
  const { fontFamily, fontSize } = scaleTextStyle('body', textScale);
  return {
    // FieldBox draws the focus ring.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingVertical: spacing.md,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: sizes.row * 2 * textScale,
      maxHeight: sizes.row * 4 * textScale,
      textAlignVertical: 'top',
    },
  };
});

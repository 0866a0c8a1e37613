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

export function TextField(props: TextFieldProps) {
  const { label, hint, error, icon, isLabelHidden, value, onChangeText, ...inputProps } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives one commit after the keystroke. Until new props do, a native input
  // must keep the typed text, or its caret and autocorrect reset.
  const [keystroke, setKeystroke] = useState<{ text: string; props: TextFieldProps }>();

  function handleChangeText(text: string): void {
    setKeystroke({ text, props });
    onChangeText?.(text);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} color="soft" />}
        <TextInput
          {...inputProps}
          value={keystroke?.props === props ? keystroke.text : value}
          onChangeText={handleChangeText}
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

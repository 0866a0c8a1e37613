import { useState } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { TEXT_VARIANTS } from '../../theme/textStyles';
import { radius, sizes } from '../../theme/tokens';
import { Row } from '../Stack';
import { FieldFrame, type FieldProps } from './FieldFrame';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Returns the code characters of typed or pasted text. */
  parseText: (text: string) => string;
  onChangeText: (code: string) => void;
}

/** One transparent input over six cells, so that paste and autofill work as in any text field. */
export function CodeField({
  label,
  hint,
  error,
  value,
  parseText,
  onChangeText,
  ...inputProps
}: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChange(text: string): void {
    const characters = parseText(text);
    // What is typed or pasted beyond a full field starts a new code.
    const isOverflow = characters.length > CODE_LENGTH && characters.startsWith(value);
    onChangeText(characters.slice(isOverflow ? value.length : 0).slice(0, CODE_LENGTH));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.cell, index === activeIndex && styles.activeCell]}>
              <Text maxFontSizeMultiplier={1.4} style={styles.character}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          value={value}
          onChangeText={handleChange}
          aria-label={label}
          autoCorrect={false}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.accentTint,
  },
  activeCell: { borderColor: colors.accent },
  character: { ...TEXT_VARIANTS.title, color: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: TEXT_VARIANTS.body.fontSize },
}));

import { useState, type CSSProperties } from 'react';
import type { DateTimeInputProps } from '../../src/ports/platformViews';
import { useTheme } from '../../src/theme/ThemeProvider';
import { radius } from '../../src/theme/tokens';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays the browser's own input, transparent, over the app's field. */
export function BrowserDateTimeInput({ mode, label, value, onChange, children }: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [partialValue, setPartialValue] = useState<string | null>(null);

  /** Typing the year 2027 passes through 0002, 0020 and 0202. Those stay in the input and are not reported. */
  function handleChange(input: HTMLInputElement): void {
    const isComplete = input.value !== '' && input.validity.valid;
    setPartialValue(isComplete ? null : input.value);
    if (isComplete) onChange(input.value);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setPartialValue(null);
  }

  return (
    <div
      style={{
        position: 'relative',
        borderRadius: radius.control,
        outline: isFocused ? `2px solid ${colors.accent}` : undefined,
      }}
    >
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={label}
        value={partialValue ?? value ?? ''}
        min={mode === 'date' ? '1900-01-01' : undefined}
        max={mode === 'date' ? '2999-12-31' : undefined}
        style={{ ...INPUT_STYLE, colorScheme: scheme }}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => handleChange(currentTarget)}
      />
    </div>
  );
}

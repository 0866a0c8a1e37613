import { useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { ErrorAnchor } from './ErrorAnchor';
import { TextField, type TextFieldProps } from './TextField';

interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const inputRef = useRef<TextInput>(null);
  return (
    <ErrorAnchor ref={ref} onFocus={() => inputRef.current?.focus()}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        value={value ?? ''}
        onChangeText={onChange}
        error={fieldState.error?.message}
      />
    </ErrorAnchor>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <ErrorAnchor ref={ref}>
      <DateTimeField
        {...fieldProps}
        value={value ?? null}
        onChange={onChange}
        error={fieldState.error?.message}
      />
    </ErrorAnchor>
  );
}

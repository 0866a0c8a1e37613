import { normalizeForSearch } from '@prelude/domain/text/search';
import { useState } from 'react';
import { Button } from '../Button';
import { TextField } from './TextField';

interface TypedConfirmationProps {
  phrase: string;
  buttonLabel: string;
  isBusy: boolean;
  error: string | null;
  onConfirm: () => void;
}

export function TypedConfirmation({ phrase, buttonLabel, isBusy, error, onConfirm }: TypedConfirmationProps) {
  const [text, setText] = useState('');
  const isConfirmed = text.trim() !== '' && normalizeForSearch(text) === normalizeForSearch(phrase);
  return (
    <>
      <TextField
        label={`Type ${phrase} to confirm`}
        value={text}
        error={error}
        onChangeText={setText}
        autoCorrect={false}
        autoComplete="off"
      />
      <Button
        label={buttonLabel}
        variant="danger"
        isDisabled={!isConfirmed}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
}

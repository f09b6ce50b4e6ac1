import { MAX_CODE_CHARS } from '@efb/shared/records/fields';
import type { ReactNode } from 'react';
import { type TextFieldProps, TextField } from '../ui/TextField';

export function IcaoField(props: Omit<TextFieldProps, 'maxChars'>): ReactNode {
  return (
    <TextField
      fit="row"
      placeholder="ICAO code"
      autoCapitalize="characters"
      maxChars={MAX_CODE_CHARS}
      {...props}
    />
  );
}

import { MAX_ACCOUNT_NAME_CHARS } from '@efb/shared/records/user';
import { type ReactNode, useState } from 'react';
import { updateUser, useUser } from '../../stores/records';
import { type TextFieldProps, TextField } from '../ui/TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'maxChars'> {
  setting: 'simbriefUsername' | 'hoppieLogon';
}

/** Saved with each keystroke, without the spaces around it. */
export function AccountNameField({ setting, ...rest }: Props): ReactNode {
  const saved = useUser()[setting] ?? '';
  const [typed, setTyped] = useState(saved);
  const save = (text: string): void => {
    setTyped(text);
    updateUser({ [setting]: text.trim() || undefined });
  };
  return (
    <TextField
      {...rest}
      maxChars={MAX_ACCOUNT_NAME_CHARS}
      value={typed.trim() === saved ? typed : saved}
      onChange={save}
    />
  );
}

import type { Load } from '@efb/shared/records/loadDraft';
import type { LoadFigures } from '@efb/shared/records/loadsheet';
import type { ReactNode } from 'react';
import type { NumberEntry } from '../../hooks/useForm';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { type NumberFieldProps, NumberField } from '../ui/NumberField';

interface Props extends Omit<NumberFieldProps, 'onChange'> {
  desk: LoadDesk;
  /** Emptying the field removes the entry. */
  optional?: boolean;
  /** The entry that this field sets, or how the typed figure changes the load. */
  sets: keyof Load | ((figures: LoadFigures, value: number) => Load);
}

/** The loadsheet follows each keystroke. An empty or refused entry leaves the load as it was. */
export function LoadField({ desk, sets, optional, ...field }: Props): ReactNode {
  const change = ({ value, error, burst }: NumberEntry): void =>
    desk.edit((figures) => {
      if (typeof sets === 'function') return value === undefined ? figures.load : sets(figures, value);
      return value !== undefined || (optional && !error) ? { ...figures.load, [sets]: value } : figures.load;
    }, burst);
  return <NumberField fit="row" readOnly={desk.locked !== undefined} onChange={change} {...field} />;
}

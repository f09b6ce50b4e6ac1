import type { Load } from '@efb/shared/records/loadDraft';
import type { LoadFigures } from '@efb/shared/records/loadsheet';
import type { ReactNode } from 'react';
import type { NumberEntry } from '../../hooks/useForm';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { type NumberFieldProps, NumberField } from '../ui/NumberField';

interface Props extends Omit<NumberFieldProps, 'onChange'> {
  desk: LoadDesk;
  /** The entry that this field sets, or how the typed figure changes the load. */
  sets: keyof Load | ((figures: LoadFigures, value: number) => Load);
}

/** The loadsheet follows each keystroke. An empty or refused entry leaves the load as it was. */
export function LoadField({ desk, sets, ...field }: Props): ReactNode {
  const change = ({ value, burst }: NumberEntry): void =>
    desk.edit((figures) => {
      if (value === undefined) return figures.load;
      return typeof sets === 'function' ? sets(figures, value) : { ...figures.load, [sets]: value };
    }, burst);
  return <NumberField fit="row" readOnly={desk.locked !== undefined} onChange={change} {...field} />;
}

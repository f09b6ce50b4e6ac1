import { CG_RULE } from '@efb/shared/domain/loadsheet/edits';
import type { EditableField } from '@efb/shared/domain/profiles/editing';
import { massRule, type NumberRule } from '@efb/shared/domain/typedNumber';
import { FUEL_KG_PER_LITRE } from '@efb/shared/domain/units';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import { MAX_TITLE_CHARS } from '@efb/shared/records/fields';
import type { ReactNode } from 'react';
import type { NumberEntry } from '../../hooks/useForm';
import { useWeightUnit } from '../../hooks/useWeightUnit';
import { Row } from '../ui/layout';
import { NumberField } from '../ui/NumberField';
import { TextField } from '../ui/TextField';

type FigureField = Exclude<EditableField, 'name'>;

interface Props {
  profile: AircraftProfile;
  errors: Partial<Record<EditableField, string>>;
  onRename: (name: string) => void;
  onEntry: (field: FigureField, entry: NumberEntry) => void;
}

export function ProfileFields({ profile, errors, onRename, onEntry }: Props): ReactNode {
  const mass = massRule(useWeightUnit(), { min: 10 });
  const figures: [FigureField, string, NumberRule][] = [
    ['oewKg', 'Empty weight', mass],
    ['mzfwKg', 'MZFW', mass],
    ['mlwKg', 'MLW', mass],
    ['mtowKg', 'MTOW', mass],
    [
      'maxFuelKg',
      'Tank capacity',
      { ...mass, storedPerUnit: { ...mass.storedPerUnit, l: FUEL_KG_PER_LITRE } },
    ],
    ['seatCount', 'Seats', { unit: 'seats', min: 0, max: 1_000, whole: true }],
  ];
  if (profile.balance)
    figures.push(
      ['emptyCgPctMac', 'Empty CG', CG_RULE],
      ['cgFwdPct', 'Forward limit', CG_RULE],
      ['cgAftPct', 'Aft limit', CG_RULE],
    );
  return (
    <>
      <TextField
        label="Name"
        readOnly={profile.builtIn}
        maxChars={MAX_TITLE_CHARS}
        value={profile.name}
        onChange={onRename}
        error={errors.name}
      />
      <Row wrap align="top">
        {figures.map(([field, label, rule]) => (
          <NumberField
            key={field}
            fit="row"
            label={label}
            rule={rule}
            readOnly={profile.builtIn}
            value={profile[field]}
            error={errors[field]}
            onChange={(entry) => onEntry(field, entry)}
          />
        ))}
      </Row>
    </>
  );
}

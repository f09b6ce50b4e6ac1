import {
  ENTRY_LABELS,
  entryErrors,
  type NumericEntry,
  performanceRules,
  readQnhHpa,
} from '@efb/shared/domain/performance/entries';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { ReactNode } from 'react';
import type { EntryGroup, PerformanceForm } from '../../hooks/usePerformanceForm';
import { useWeightUnit } from '../../hooks/useWeightUnit';
import { Row } from '../ui/layout';
import { NumberField } from '../ui/NumberField';

interface Props {
  form: PerformanceForm;
  profile: AircraftProfile;
  group: EntryGroup;
  names: NumericEntry[];
}

export function EntryFields({ form, profile, group, names }: Props): ReactNode {
  const rules = performanceRules(profile, useWeightUnit());
  const errors = entryErrors(form.entries);
  // Weather that has not been entered at all is not yet a mistake.
  const isUntouched = group === 'weather' && names.every((name) => form.entries[name] === undefined);
  return (
    <Row wrap align="top">
      {names.map((name) => (
        <NumberField
          key={name}
          fit="row"
          label={ENTRY_LABELS[name]}
          rule={rules[name]}
          read={name === 'qnhHpa' ? readQnhHpa : undefined}
          value={form.entries[name]}
          error={isUntouched ? undefined : errors[name]}
          onChange={({ value }) =>
            form.enter(group, {
              [name]: value,
              ...(name === 'windDirDeg' && { windVariable: false }),
              ...(name === 'windKt' && { gustKt: undefined }),
            })
          }
        />
      ))}
    </Row>
  );
}

import { ENTRY_LABELS, RUNWAY_RULES } from '@efb/shared/domain/performance/entries';
import { readRunwayIdent } from '@efb/shared/domain/typedText';
import { MAX_CODE_CHARS } from '@efb/shared/records/fields';
import type { Runway } from '@efb/shared/records/plan';
import { useState, type ReactNode } from 'react';
import { useNumberField, useTextField, type FormValues } from '../../hooks/useForm';
import { Plus } from '../../lib/icons';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/layout';
import { NumberField } from '../ui/NumberField';
import { TextField } from '../ui/TextField';

interface Props {
  icao: string;
  elevationFt?: number;
  onSave: (runway: Runway) => void;
}

function RunwaySheet({ icao, elevationFt, onSave, onClose }: Props & { onClose: () => void }): ReactNode {
  const fields = {
    ident: useTextField('', readRunwayIdent),
    headingDeg: useNumberField(undefined, 'required'),
    lengthM: useNumberField(undefined, 'required'),
    elevationFt: useNumberField(elevationFt, 'required'),
  };
  const save = (runway: FormValues<typeof fields>): void => {
    onSave({ ...runway, airportIcao: icao });
    onClose();
  };
  return (
    <FormSheet
      title={`A runway at ${icao}`}
      fields={fields}
      submitLabel="Save runway"
      onSubmit={save}
      onClose={onClose}
    >
      {() => (
        <Row wrap align="top">
          <TextField
            label="Runway"
            fit="row"
            autoFocus
            autoCapitalize="characters"
            maxChars={MAX_CODE_CHARS}
            {...fields.ident.props}
          />
          <NumberField
            label={ENTRY_LABELS.headingDeg}
            fit="row"
            rule={RUNWAY_RULES.headingDeg}
            {...fields.headingDeg.props}
          />
          <NumberField label="Length" fit="row" rule={RUNWAY_RULES.availableM} {...fields.lengthM.props} />
          <NumberField
            label={ENTRY_LABELS.elevationFt}
            fit="row"
            rule={RUNWAY_RULES.elevationFt}
            {...fields.elevationFt.props}
          />
        </Row>
      )}
    </FormSheet>
  );
}

export function TypeRunwayButton(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Type a runway" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && <RunwaySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

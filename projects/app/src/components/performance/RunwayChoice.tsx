import { readIcao } from '@efb/shared/domain/typedText';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { Flight } from '@efb/shared/records/flight';
import { useState, type ReactNode } from 'react';
import { useTextField, type FormValues } from '../../hooks/useForm';
import type { PerformanceForm } from '../../hooks/usePerformanceForm';
import { IcaoField } from '../flight/IcaoField';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { EntryFields } from './EntryFields';

function OtherAirportSheet({
  onChoose,
  onClose,
}: {
  onChoose: (icao: string) => void;
  onClose: () => void;
}): ReactNode {
  const fields = { icao: useTextField('', readIcao) };
  const choose = ({ icao }: FormValues<typeof fields>): void => {
    onChoose(icao);
    onClose();
  };
  return (
    <FormSheet
      title="Another airport"
      fields={fields}
      submitLabel="Use this airport"
      onSubmit={choose}
      onClose={onClose}
    >
      {(submit) => (
        <Row>
          <IcaoField label="Airport" autoFocus onSubmitEditing={submit} {...fields.icao.props} />
        </Row>
      )}
    </FormSheet>
  );
}

export function RunwayChoice({
  flight,
  form,
  profile,
}: {
  flight: Flight;
  form: PerformanceForm;
  profile: AircraftProfile;
}): ReactNode {
  const [isTypingAirport, setIsTypingAirport] = useState(false);
  const { list, absence } = form.runways;
  return (
    <Card title="Airport and runway">
      <Row wrap gap="lg" align="top">
        <Chips
          label="Airport"
          options={[...new Set([...flight.airports.map(({ icao }) => icao), form.icao, 'Other'])]}
          selected={form.icao}
          onSelect={(icao) => (icao === 'Other' ? setIsTypingAirport(true) : form.chooseAirport(icao))}
        />
        {list.length > 0 && (
          <Chips
            label="Runway"
            options={list.map(({ ident }) => ident)}
            selected={form.runwayIdent}
            onSelect={form.chooseRunway}
          />
        )}
      </Row>
      {absence !== undefined && (
        <Text tone="secondary">{`${absence} You can type the runway’s figures.`}</Text>
      )}
      <EntryFields
        key={`${form.icao} ${form.runwayIdent}`}
        form={form}
        profile={profile}
        group="runway"
        names={['headingDeg', 'availableM', 'elevationFt']}
      />
      {isTypingAirport && (
        <OtherAirportSheet onChoose={form.chooseAirport} onClose={() => setIsTypingAirport(false)} />
      )}
    </Card>
  );
}

import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import type { PerformanceForm } from '../../hooks/usePerformanceForm';
import { Download, RefreshCw } from '../../lib/icons';
import { Report } from '../briefing/Report';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Chips } from '../ui/Chips';
import { Column, Row } from '../ui/layout';
import { EntryFields } from './EntryFields';

export function Conditions({
  form,
  profile,
}: {
  form: PerformanceForm;
  profile: AircraftProfile;
}): ReactNode {
  const { entries, metar, enter } = form;
  const { busy, failure, run } = useAction();
  return (
    <>
      <Card title="Weather">
        <Row wrap gap="md">
          <Button
            kind="main"
            label="Import weather"
            icon={Download}
            busy={busy}
            onPress={() => run(() => form.importWeather(false))}
          />
          {metar && (
            <Button
              label="Fetch a newer METAR"
              icon={RefreshCw}
              iconOnly
              disabled={busy}
              onPress={() => run(() => form.importWeather(true))}
            />
          )}
          <Column style={{ flexGrow: 1, minWidth: 140 }}>
            <Checkbox
              label="Variable wind"
              checked={entries.windVariable ?? false}
              onChange={(windVariable) => enter('weather', { windVariable, windDirDeg: undefined })}
            />
          </Column>
        </Row>
        <Banner tone="amber" message={failure} />
        {metar && <Report kind="METAR" report={metar} />}
        <EntryFields
          form={form}
          profile={profile}
          group="weather"
          names={['windDirDeg', 'windKt', 'oatC', 'qnhHpa']}
        />
      </Card>
      <Card title="Aircraft" note={profile.name}>
        <Row wrap gap="lg" align="top">
          <Column style={{ flexGrow: 1, flexBasis: 140 }}>
            <EntryFields form={form} profile={profile} group="aircraft" names={['weightKg']} />
          </Column>
          <Chips
            label="Flap"
            options={form.flapOptions}
            selected={entries.flap}
            onSelect={(flap) => enter('aircraft', { flap })}
          />
          <Chips
            label="Surface"
            options={['dry', 'wet']}
            nameOf={(surface) => (surface === 'dry' ? 'Dry' : 'Wet')}
            selected={entries.surface}
            onSelect={(surface) => enter('aircraft', { surface })}
          />
        </Row>
        {form.loadsheetWeightKg !== undefined && entries.weightKg !== form.loadsheetWeightKg && (
          <Button label="Use the loadsheet’s weight" onPress={form.followLoadsheet} />
        )}
      </Card>
    </>
  );
}

import { WEIGHT_POINTS } from '@efb/shared/domain/balance/weightPoints';
import type { Breach } from '@efb/shared/domain/loadsheet/breaches';
import { findCautions } from '@efb/shared/domain/loadsheet/cautions';
import { findCure } from '@efb/shared/domain/loadsheet/cures';
import { lastMinuteChanges } from '@efb/shared/domain/loadsheet/differences';
import { editionNumberAfter } from '@efb/shared/domain/loadsheet/editions';
import { decideFuel } from '@efb/shared/domain/loadsheet/fuelDecision';
import { formatMass } from '@efb/shared/domain/units';
import type { LoadFigures } from '@efb/shared/records/loadsheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { LoadDesk } from '../../hooks/useLoadDesk';
import { Lock } from '../../lib/icons';
import { finalise, setLastMinuteChange } from '../../stores/loadsheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { SendToAircraft } from './SendToAircraft';
import { Verdict } from './Verdict';

function BreachWithCure({ desk, breach }: { desk: LoadDesk; breach: Breach }): ReactNode {
  const cure = findCure(breach, desk.flight, desk.figures, desk.unit);
  return (
    <Column gap="xs">
      <Text variant="strong" tone="red">
        {breach.message}
      </Text>
      {cure.ok ? (
        <Button label={cure.value.label} onPress={() => desk.edit(() => cure.value.load)} />
      ) : (
        <Text variant="small" tone="secondary">
          {cure.message}
        </Text>
      )}
    </Column>
  );
}

function DraftActions({ desk }: { desk: LoadDesk }): ReactNode {
  const [blockedFigures, setBlockedFigures] = useState<LoadFigures>();
  const previous = desk.editions.at(-1);
  return (
    <>
      {blockedFigures === desk.figures && (
        <Banner tone="red" message="Finalise is blocked until every breach is cured." />
      )}
      <Button
        kind={desk.breaches.length > 0 ? 'plain' : 'main'}
        label="Finalise"
        icon={Lock}
        onPress={() => finalise(desk.flight) || setBlockedFigures(desk.figures)}
      />
      {previous && (
        <Button
          label={`Back to edition ${previous.edition}`}
          onPress={() => setLastMinuteChange(previous, false)}
        />
      )}
    </>
  );
}

export function VerdictCard({ desk }: { desk: LoadDesk }): ReactNode {
  const { flight, figures, editions, locked, unit } = desk;
  const previous = editions.at(locked ? -2 : -1);
  const { landingFuelKg, reservesKg, aboveReservesKg = 0 } = decideFuel(flight, figures);
  return (
    <Card
      title="Verdict"
      note={locked ? 'Locked' : `Preliminary, edition ${editionNumberAfter(previous)}`}
      grow
    >
      <Verdict desk={desk} />
      {desk.breaches.map((breach) => (
        <BreachWithCure key={breach.id} desk={desk} breach={breach} />
      ))}
      {figures.underloadKg >= 0 && (
        <Row wrap align="stretch">
          {' '}
          <Readout
            label="Underload"
            value={formatMass(figures.underloadKg, unit)}
            note={`Limited by M${WEIGHT_POINTS[figures.limitedBy].label}`}
          />
          <Readout
            label="Landing fuel"
            tone={aboveReservesKg < 0 ? 'amber' : undefined}
            value={formatMass(landingFuelKg, unit)}
            note={reservesKg === undefined ? undefined : `Min ${formatMass(reservesKg, unit)}`}
          />
        </Row>
      )}
      {findCautions(flight, figures, unit).map((caution, index) => (
        <Banner key={index} tone="amber" message={caution} />
      ))}
      {previous && (
        <Text variant="small">{`Since edition ${previous.edition}: ${lastMinuteChanges(previous, figures, unit).join(', ') || 'no change'}`}</Text>
      )}
      <View style={{ flexGrow: 1 }} />
      {locked ? (
        <>
          <SendToAircraft desk={desk} sheet={locked} />
          <Button label="Last-minute change" onPress={() => setLastMinuteChange(locked, true)} />
        </>
      ) : (
        <DraftActions desk={desk} />
      )}
    </Card>
  );
}

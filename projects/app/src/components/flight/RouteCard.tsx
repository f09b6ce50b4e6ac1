import { formatAge, formatDuration } from '@efb/shared/domain/time';
import { formatFacts, formatMass, formatQuantity } from '@efb/shared/domain/units';
import type { Flight, FlightAirport } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { useNowMs } from '../../hooks/useNowMs';
import { useWeightUnit } from '../../hooks/useWeightUnit';
import { Plane } from '../../lib/icons';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';

function RouteEnd({ airport, align }: { airport?: FlightAirport; align?: 'right' }): ReactNode {
  return (
    <Column gap="none" fill>
      <Text variant="figure" align={align}>
        {airport?.iata ?? airport?.icao}
      </Text>
      <Text variant="strong" tone="secondary" align={align}>
        {formatFacts(airport?.icao, airport?.plannedRunway && `RWY ${airport.plannedRunway}`)}
      </Text>
    </Column>
  );
}

export function RouteCard({ flight }: { flight: Flight }): ReactNode {
  const unit = useWeightUnit();
  const nowMs = useNowMs();
  const { aircraft, airports, generatedAt } = flight;
  return (
    <Card
      title={`Flight ${flight.status}`}
      note={generatedAt && `Plan generated ${formatAge(generatedAt, nowMs)}`}
    >
      <Row wrap gap="md">
        {flight.callsign !== '' && <Text variant="title">{flight.callsign}</Text>}
        <Text variant="strong" tone="secondary" fill>
          {formatFacts(aircraft.icaoType, aircraft.name, aircraft.registration)}
        </Text>
      </Row>
      <Row>
        <RouteEnd airport={airports[0]} />
        <Icon shape={Plane} tone="accent" size={28} />
        <RouteEnd airport={airports[1]} align="right" />
      </Row>
      {flight.route !== '' && (
        <Text selectable variant="mono">
          {flight.route}
        </Text>
      )}
      {flight.source === 'simbrief' && (
        <Row wrap align="stretch">
          <Readout inThirds label="Block fuel" value={formatMass(flight.blockFuelKg, unit)} />
          <Readout inThirds label="Planned ZFW" value={formatMass(flight.plannedZfwKg, unit)} />
          <Readout inThirds label="EETE" value={`${formatDuration(flight.eeteMin)} h`} />
          <Readout inThirds label="Distance" value={formatQuantity(flight.plannedDistanceNm, 'NM')} />
          <Readout inThirds label="Cruise" value={formatQuantity(flight.cruiseAltFt, 'ft')} />
          <Readout inThirds label="Cost index" value={formatQuantity(flight.costIndex, 'CI')} />
        </Row>
      )}
    </Card>
  );
}

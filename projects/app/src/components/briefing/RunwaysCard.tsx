import { describeWind, windComponents } from '@efb/shared/domain/performance/wind';
import { formatFacts, formatNumber, formatQuantity, NO_VALUE } from '@efb/shared/domain/units';
import { readMetar } from '@efb/shared/domain/weather/metar';
import type { Flight, FlightAirport } from '@efb/shared/records/flight';
import type { Runway } from '@efb/shared/records/plan';
import type { WeatherReport } from '@efb/shared/records/weatherReport';
import type { ReactNode } from 'react';
import { useRunways } from '../../hooks/useRunways';
import { Card } from '../ui/Card';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { TypeRunwayButton } from './TypeRunwayButton';

function windNote({ headingDeg }: Runway, metar: WeatherReport | undefined): string | undefined {
  const { windDirDeg, windKt, windVariable, gustKt } = readMetar(metar?.raw ?? '');
  if (windKt === undefined || headingDeg === undefined) return undefined;
  if (windVariable) return `Wind variable, ${windKt} kt`;
  const { alongLabel, along, across } = describeWind(windComponents(windDirDeg, windKt, headingDeg));
  return formatFacts(
    `${alongLabel} ${along}`,
    `Crosswind ${across}`,
    gustKt !== undefined && `Gusts ${gustKt} kt`,
  );
}

export function RunwaysCard({
  flight,
  airport,
  metar,
}: {
  flight: Flight;
  airport: FlightAirport;
  metar?: WeatherReport;
}): ReactNode {
  const { list, absence, saveTyped } = useRunways(flight, airport.icao);
  const rows = list.map((runway) => ({
    cells: [
      runway.ident,
      runway.headingDeg === undefined
        ? NO_VALUE
        : `${formatNumber(runway.headingDeg).padStart(3, '0')}° true`,
      formatQuantity(runway.lengthM, 'm'),
      formatQuantity(runway.elevationFt ?? airport.elevationFt, 'ft'),
    ],
    ...(runway.ident === airport.plannedRunway && {
      strong: true,
      tone: 'accent' as const,
      note: formatFacts('Planned', windNote(runway, metar)),
    }),
  }));
  return (
    <Card title="Runways">
      {absence ? (
        <Text tone="secondary">{absence}</Text>
      ) : (
        <Table
          label={`Runways at ${airport.icao}`}
          headings={['Runway', 'Heading', 'Length', 'Elevation']}
          rows={rows}
        />
      )}
      <TypeRunwayButton icao={airport.icao} elevationFt={airport.elevationFt} onSave={saveTyped} />
    </Card>
  );
}

import { formatCount, formatFacts } from '@efb/shared/domain/units';
import { latestReport } from '@efb/shared/domain/weather/reports';
import { type Flight, ROLE_NAMES } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReports } from '../../stores/weather';
import { Report } from '../briefing/Report';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function AirportCards({ flight }: { flight: Flight }): ReactNode {
  const reports = useReports(flight);
  return (
    <Row wrap gap="md" align="stretch">
      {flight.airports.map(({ role, icao, iata, name, notamCount }) => (
        <Card key={role} title={ROLE_NAMES[role]} note={formatCount(notamCount, 'NOTAM')} style={styles.card}>
          <Text variant="heading">{formatFacts(icao, iata, name)}</Text>
          <Report kind="METAR" report={latestReport(reports, icao, 'metar')} />
        </Card>
      ))}
      {!flight.altnIcao && (
        <Card title={ROLE_NAMES.alternate} style={styles.card}>
          <Text tone="secondary">This flight has no alternate.</Text>
        </Card>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });

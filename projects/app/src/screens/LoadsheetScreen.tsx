import type { Flight } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AircraftCard } from '../components/aircraft/AircraftCard';
import { EnvelopeCard } from '../components/envelope/EnvelopeCard';
import { FlightGate } from '../components/flight/FlightGate';
import { FmsCard } from '../components/loadsheet/FmsCard';
import { LoadEntries } from '../components/loadsheet/LoadEntries';
import { LoadTools } from '../components/loadsheet/LoadTools';
import { VerdictCard } from '../components/loadsheet/VerdictCard';
import { WeightGauges } from '../components/loadsheet/WeightGauges';
import { Column, Page, Row } from '../components/ui/layout';
import { useLoadDesk } from '../hooks/useLoadDesk';
import { useWidthClass } from '../hooks/useWidthClass';
import { SPACE } from '../theme/tokens';

function Desk({ flight }: { flight: Flight }): ReactNode {
  const desk = useLoadDesk(flight);
  const widthClass = useWidthClass();
  const entries = <LoadEntries desk={desk} />;
  const verdict = <VerdictCard desk={desk} />;
  const tools = <LoadTools desk={desk} />;
  const fms = <FmsCard desk={desk} />;
  const gauges = <WeightGauges desk={desk} />;
  const envelope = <EnvelopeCard profile={desk.figures.profile} figures={desk.figures} unit={desk.unit} />;
  const aircraft = <AircraftCard desk={desk} />;

  if (widthClass === 'narrow')
    return (
      <Page>
        {fms}
        {entries}
        {verdict}
        {gauges}
        {tools}
        {envelope}
        {aircraft}
      </Page>
    );
  if (widthClass === 'medium')
    return (
      <Page>
        {tools}
        <Row gap="md" align="stretch" style={styles.grow}>
          <Column style={styles.side}>
            {entries}
            {verdict}
          </Column>
          <Column fill>
            {fms}
            {gauges}
            {envelope}
          </Column>
        </Row>
        {aircraft}
      </Page>
    );
  // The entries scroll by themselves, so that a list of breaches never pushes the pictures away.
  return (
    <Row fill gap="none" align="stretch">
      <Page style={styles.sidePage}>
        {entries}
        {verdict}
      </Page>
      <Page style={styles.mainPage}>
        {tools}
        <Row gap="md" align="stretch">
          {' '}
          <Column style={styles.figures}>
            {fms}
            {gauges}
          </Column>
          <Column fill>{envelope}</Column>
        </Row>
        {aircraft}
      </Page>
    </Row>
  );
}

export function LoadsheetScreen(): ReactNode {
  return <FlightGate>{(flight) => <Desk flight={flight} />}</FlightGate>;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 3 },
  side: { width: 306 },
  sidePage: { flexGrow: 0, width: 330, marginRight: -SPACE.md },
  mainPage: { flex: 1 },
  figures: { flex: 1.32 },
});

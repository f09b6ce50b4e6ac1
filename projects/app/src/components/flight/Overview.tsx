import type { Flight } from '@efb/shared/records/flight';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLoadDesk } from '../../hooks/useLoadDesk';
import { removeRecord } from '../../stores/records';
import { FmsCard } from '../loadsheet/FmsCard';
import { Verdict } from '../loadsheet/Verdict';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { Page } from '../ui/layout';
import { Split } from '../ui/Split';
import { Text } from '../ui/Text';
import { AirportCards } from './AirportCards';
import { NewFlightButtons } from './NewFlightButtons';
import { OtherFlights } from './OtherFlights';
import { RouteCard } from './RouteCard';

function LoadHeadline({ flight }: { flight: Flight }): ReactNode {
  const { navigate } = useNavigation();
  const desk = useLoadDesk(flight);
  const { airframeKey, name } = desk.figures.profile;
  return (
    <FmsCard desk={desk}>
      <Verdict desk={desk} />
      {airframeKey === flight.aircraft.airframeKey && (
        <Text
          variant="small"
          tone="secondary"
        >{`The profile “${name}” is your copy, matched to this plan’s weights and limits.`}</Text>
      )}
      <Button kind="main" label="Open loadsheet" onPress={() => navigate('Loadsheet')} />
    </FmsCard>
  );
}

export function Overview({ flight }: { flight: Flight }): ReactNode {
  return (
    <Page>
      <Split>
        <RouteCard flight={flight} />
        <LoadHeadline flight={flight} />
      </Split>
      <AirportCards flight={flight} />
      <Split>
        <Card title="Release">
          <Text selectable>{flight.releaseInfo || 'No release details.'}</Text>
        </Card>
        <Card title="Change flight">
          <NewFlightButtons />
          <DeleteButton
            label="Delete flight"
            consequence="Its plan, stamps, calculations, loadsheets, messages and scratchpad go with it. Its log entry is kept."
            onDelete={() => removeRecord('flights', flight.id)}
          />
        </Card>
      </Split>
      <OtherFlights />
    </Page>
  );
}

import type { Flight } from '@efb/shared/records/flight';
import { type ReactNode, useState } from 'react';
import { BookOpen, Plane } from '../../lib/icons';
import { startFlight } from '../../stores/flightActions';
import { CloseFlightSheet } from '../logbook/CloseFlightSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function StartOrClose({ flight }: { flight: Flight }): ReactNode {
  const [isClosing, setIsClosing] = useState(false);
  if (flight.status === 'planned')
    return <Button label="Start flight" icon={Plane} onPress={() => startFlight(flight)} />;
  if (flight.status === 'completed')
    return (
      <Text variant="strong" tone="green">
        Closed into the logbook
      </Text>
    );
  return (
    <>
      <Button label="Close flight" icon={BookOpen} onPress={() => setIsClosing(true)} />
      {isClosing && <CloseFlightSheet flight={flight} onClose={() => setIsClosing(false)} />}
    </>
  );
}

import { departureFuelKgOf, fuelUsedKgOf } from '@efb/shared/domain/flight/logbook';
import type { Flight } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { nowInstant } from '../../lib/clock';
import { useNavLog } from '../../stores/currentFlight';
import { closeFlight } from '../../stores/flightActions';
import { useEditions } from '../../stores/loadsheet';
import { LogEntrySheet } from './LogEntrySheet';

export function CloseFlightSheet({ flight, onClose }: { flight: Flight; onClose: () => void }): ReactNode {
  const finalSheet = useEditions(flight).at(-1);
  const lastFix = useNavLog(flight).rows.at(-1);
  return (
    <LogEntrySheet
      title="Close flight"
      submitLabel="Close into the logbook"
      entry={{ ...flight, aircraftType: flight.aircraft.icaoType, blockOn: nowInstant() }}
      fuel={{
        label: 'Fuel remaining',
        valueKg: lastFix?.actualFuelKg,
        maxKg: departureFuelKgOf(flight, finalSheet),
      }}
      onSubmit={(entry, remainingFuelKg) =>
        closeFlight(
          flight,
          { ...entry, fuelUsedKg: fuelUsedKgOf({ ...flight, remainingFuelKg }, finalSheet) },
          remainingFuelKg,
        )
      }
      onClose={onClose}
    />
  );
}

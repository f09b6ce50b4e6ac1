import type { Flight } from '@efb/shared/records/flight';
import type { ReactNode } from 'react';
import { Plane } from '../../lib/icons';
import { useCurrentFlight } from '../../stores/currentFlight';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/layout';
import { NewFlightButtons } from './NewFlightButtons';
import { OtherFlights } from './OtherFlights';

/** Shows its children with the current flight, or the ways to get one. */
export function FlightGate({ children }: { children: (flight: Flight) => ReactNode }): ReactNode {
  const flight = useCurrentFlight();
  if (flight) return children(flight);
  return (
    <Page readable>
      <EmptyState
        icon={Plane}
        title="No flight loaded"
        message="Generate a plan in SimBrief, then import it here."
      >
        <NewFlightButtons isMainAction />
      </EmptyState>
      <OtherFlights />
    </Page>
  );
}

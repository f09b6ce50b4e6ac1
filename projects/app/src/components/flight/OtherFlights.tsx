import { descendingBy } from '@efb/shared/domain/order';
import { formatUtcDateTime } from '@efb/shared/domain/time';
import { formatFacts } from '@efb/shared/domain/units';
import type { ReactNode } from 'react';
import { updateUser, useTable, useUser } from '../../stores/records';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MOST_LISTED = 5;

/** Closed flights, and any that another device imported at the same time. Older ones open from the logbook. */
export function OtherFlights(): ReactNode {
  const { currentFlightId } = useUser();
  const others = [...useTable('flights').values()]
    .filter(({ id }) => id !== currentFlightId)
    .sort(descendingBy((flight) => flight.importedAt))
    .slice(0, MOST_LISTED);
  if (others.length === 0) return null;

  return (
    <Card title="Earlier flights">
      {others.map((flight) => (
        <ListRow
          key={flight.id}
          title={formatFacts(flight.callsign, `${flight.originIata} to ${flight.destIata}`)}
          detail={formatFacts(formatUtcDateTime(flight.importedAt), flight.status)}
          onPress={() => updateUser({ currentFlightId: flight.id })}
        />
      ))}
    </Card>
  );
}

import { navLogOf, startedFlight } from '@efb/shared/domain/flight/navLog';
import type { FixStamp } from '@efb/shared/records/fixStamp';
import type { Flight } from '@efb/shared/records/flight';
import type { LogEntry } from '@efb/shared/records/logEntry';
import { nowInstant } from '../lib/clock';
import { planSectionOf } from './currentFlight';
import { currentTables, ofFlight, putRecord, saveChanges } from './records';

export function startFlight(flight: Flight): void {
  putRecord('flights', startedFlight(flight, nowInstant()));
}

/** Without a time, the stamp is cleared. */
export function stampFix(
  flight: Flight,
  seq: number,
  actual: Pick<FixStamp, 'actualTime' | 'actualFuelKg'>,
): void {
  const stamp = { id: `${flight.id}-${seq}`, flightId: flight.id, seq, ...actual };
  const stamps = [...ofFlight(currentTables().fixStamps, flight.id), stamp];
  const distanceFlownNm =
    navLogOf(planSectionOf(flight, 'fixes'), stamps).furthest?.distanceFromOriginNm ?? 0;
  saveChanges([
    { kind: 'fixStamps', put: stamp },
    { kind: 'flights', put: { ...startedFlight(flight, nowInstant()), distanceFlownNm } },
  ]);
}

/** A fix that is already stamped keeps its time. */
export function stampFixNow(flightId: string, seq: number): void {
  const { flights, fixStamps } = currentTables();
  const flight = flights.get(flightId);
  if (flight && !fixStamps.get(`${flightId}-${seq}`)?.actualTime)
    stampFix(flight, seq, { actualTime: nowInstant() });
}

/** The entry takes the flight's id, so that closing it on two devices logs it once. */
export function closeFlight(
  flight: Flight,
  entry: Omit<LogEntry, 'id'>,
  remainingFuelKg: number | undefined,
): void {
  const { blockOff, blockOn } = entry;
  saveChanges([
    { kind: 'flights', put: { ...flight, status: 'completed', blockOff, blockOn, remainingFuelKg } },
    { kind: 'logEntries', put: { ...entry, id: flight.id, flightId: flight.id } },
  ]);
}

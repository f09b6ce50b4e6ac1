import type { Flight } from '../../records/flight';
import type { Loadsheet } from '../../records/loadsheet';
import type { LogEntry } from '../../records/logEntry';
import type { WeightUnit } from '../../records/user';
import { ageMin, formatDuration, formatUtcDateTime, MIN_PER_DAY, MS_PER_MIN } from '../time';
import { formatCg, formatMass, formatQuantity, NO_VALUE } from '../units';

/** Times are "HH:MM" UTC. A block-on earlier than block-off is on the next day. */
export function blockTimes(
  date: string,
  offTime: string,
  onTime: string,
): Pick<LogEntry, 'date' | 'blockOff' | 'blockOn' | 'blockTimeMin'> {
  const blockOff = `${date}T${offTime}:00.000Z`;
  const blockTimeMin = (ageMin(blockOff, Date.parse(`${date}T${onTime}:00Z`)) + MIN_PER_DAY) % MIN_PER_DAY;
  return {
    date,
    blockOff,
    blockTimeMin,
    blockOn: new Date(Date.parse(blockOff) + blockTimeMin * MS_PER_MIN).toISOString(),
  };
}

/** The fuel that the flight left with: the final loadsheet's, else the plan's. */
export function departureFuelKgOf(flight: Flight, finalSheet: Loadsheet | undefined): number {
  return finalSheet?.fuelKg ?? flight.blockFuelKg;
}

export function fuelUsedKgOf(flight: Flight, finalSheet: Loadsheet | undefined): number | undefined {
  return flight.remainingFuelKg === undefined
    ? undefined
    : Math.max(0, departureFuelKgOf(flight, finalSheet) - flight.remainingFuelKg);
}

export function journeyLogText(flight: Flight, sheet: Loadsheet | undefined, unit: WeightUnit): string {
  const { blockOff, blockOn, aircraft } = flight;
  const lines = {
    Flight: flight.callsign,
    Aircraft: [aircraft.icaoType, aircraft.registration].join(' '),
    From: flight.originIcao,
    To: flight.destIcao,
    'Block off': blockOff && formatUtcDateTime(blockOff),
    'Block on': blockOn && formatUtcDateTime(blockOn),
    'Block time': blockOff && blockOn && `${formatDuration(ageMin(blockOff, Date.parse(blockOn)))} h`,
    'Block fuel': formatMass(departureFuelKgOf(flight, sheet), unit),
    'Fuel left': formatMass(flight.remainingFuelKg, unit),
    'Fuel used': formatMass(fuelUsedKgOf(flight, sheet), unit),
    Loadsheet: sheet ? `Final, edition ${sheet.edition}` : 'Not finalised',
    ...(sheet && {
      Passengers: formatQuantity(sheet.paxCount, 'pax'),
      Cargo: formatMass(sheet.cargoKg, unit),
      ZFW: formatMass(sheet.zfwKg, unit),
      TOW: formatMass(sheet.towKg, unit),
      LW: formatMass(sheet.lwKg, unit),
      'Take-off CG': formatCg(sheet.cgPctMac),
    }),
  };
  return [
    'JOURNEY LOG - SIMULATION ONLY',
    '',
    ...Object.entries(lines).map(([label, value]) => `${label.padEnd(13)}${value || NO_VALUE}`),
  ].join('\n');
}

import type { WeightPoint } from '../../records/aircraftProfile';
import type { PlannedFlight } from '../../records/flight';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { cgRangeAt, isWithin } from '../balance/envelope';
import { balanceModelOf } from '../balance/model';
import { pinsFit, totalOf } from '../balance/stowage';
import { knownPoints, marginKg, WEIGHT_POINTS, weightMargins } from '../balance/weightPoints';
import { sum } from '../numbers';
import { formatMass, formatQuantity } from '../units';
import { planTaxiKgOf } from './figures';
import {
  formatAmount,
  GROUP_ORDER,
  loadedStations,
  STATION_GROUPS,
  type StationGroup,
} from './stationGroups';

/** Something that blocks Finalise. `excess` is in kg, or in passengers for the cabin. */
export type Breach = { id: string; message: string } & (
  | { kind: 'weight'; point: WeightPoint; excess: number }
  | { kind: 'cg'; point: WeightPoint }
  | { kind: 'capacity'; group: StationGroup; excess: number }
  | { kind: 'station'; group: StationGroup; stationId: string }
  | { kind: 'pins'; group: StationGroup }
  | { kind: 'fuelShort' }
  | { kind: 'fuelOverCapacity' }
);

function weightBreaches(figures: LoadFigures, unit: WeightUnit): Breach[] {
  return weightMargins(figures, figures.profile)
    .filter((margin) => margin.marginKg < 0)
    .map(({ point, marginKg }) => {
      const { label } = WEIGHT_POINTS[point];
      return {
        id: point,
        kind: 'weight',
        point,
        excess: -marginKg,
        message: `${label} is ${formatMass(-marginKg, unit)} above M${label}`,
      };
    });
}

function cgBreaches(figures: LoadFigures): Breach[] {
  const model = balanceModelOf(figures.profile);
  return knownPoints(figures).flatMap(({ point, massKg }): Breach[] => {
    const cgPctMac = figures[WEIGHT_POINTS[point].cg];
    if (!model || cgPctMac === undefined) return [];
    const range = cgRangeAt(model.envelopes[point], massKg);
    if (isWithin(range, cgPctMac)) return [];
    const beyondPct = Math.max(range.fwdPct - cgPctMac, cgPctMac - range.aftPct);
    const distance = formatQuantity(Math.max(0.1, beyondPct), '%MAC', 1);
    const side = cgPctMac < range.fwdPct ? 'forward' : 'aft';
    return [
      {
        id: `${point}-cg`,
        kind: 'cg',
        point,
        message: `${WEIGHT_POINTS[point].phase} CG is ${distance} ${side} of its limit`,
      },
    ];
  });
}

function stationBreaches(figures: LoadFigures, group: StationGroup, unit: WeightUnit): Breach[] {
  const { title, pins, total } = STATION_GROUPS[group];
  const stations = loadedStations(figures, group);
  if (group === 'holds' && stations.length === 0) return [];
  const format = (amount: number): string => formatAmount(group, amount, unit);

  const capacity = group === 'zones' ? figures.profile.seatCount : sum(stations.map((hold) => hold.capacity));
  const excess = Math.round(figures[total]) - capacity;
  if (excess > 0) {
    const subject = group === 'zones' ? 'The cabin is' : 'The holds are';
    return [
      { id: group, kind: 'capacity', group, excess, message: `${subject} ${format(excess)} over capacity` },
    ];
  }
  if (stations.length > 0 && !pinsFit(stations, figures.load[pins], figures[total])) {
    const message = `${title}s set by hand carry ${format(totalOf(figures.load[pins], stations))}, but the load is ${format(figures[total])}`;
    return [{ id: `${group}-pins`, kind: 'pins', group, message }];
  }
  return stations
    .filter((station) => station.excess > 0)
    .map((station) => ({
      id: `${group}-${station.id}`,
      kind: 'station',
      group,
      stationId: station.id,
      message: `${station.name} is ${format(station.excess)} over capacity`,
    }));
}

/** With the plan's own taxi fuel, so that planned fuel is always enough. */
export function taxiAndTripKgOf(flight: PlannedFlight): number {
  return planTaxiKgOf(flight) + (flight.fuel.tripKg ?? 0);
}

function fuelBreaches(flight: PlannedFlight, figures: LoadFigures, unit: WeightUnit): Breach[] {
  const shortKg = marginKg(figures.fuelKg, taxiAndTripKgOf(flight));
  if (shortKg > 0)
    return [
      {
        id: 'fuel-short',
        kind: 'fuelShort',
        message: `Fuel is ${formatMass(shortKg, unit)} short of taxi plus trip`,
      },
    ];
  const overKg = -marginKg(figures.fuelKg, figures.profile.maxFuelKg);
  if (overKg > 0)
    return [
      {
        id: 'fuel-over',
        kind: 'fuelOverCapacity',
        message: `Fuel is ${formatMass(overKg, unit)} above tank capacity`,
      },
    ];
  return [];
}

export function findBreaches(flight: PlannedFlight, figures: LoadFigures, unit: WeightUnit): Breach[] {
  return [
    ...weightBreaches(figures, unit),
    ...GROUP_ORDER.flatMap((group) => stationBreaches(figures, group, unit)),
    ...cgBreaches(figures),
    ...fuelBreaches(flight, figures, unit),
  ];
}

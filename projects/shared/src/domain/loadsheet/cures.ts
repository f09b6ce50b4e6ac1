import type { PlannedFlight } from '../../records/flight';
import type { Load } from '../../records/loadDraft';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { placeJustInside, zfwCgOf } from '../balance/autoLoad';
import { balanceModelOf } from '../balance/model';
import { unpinned, type Stowage } from '../balance/stowage';
import { accept, refuse, type Outcome } from '../outcome';
import { findBreaches, type Breach } from './breaches';
import { describeMoves, describeOffload, describeTaxi, describeUplift, type Wording } from './cureWording';
import { offload } from './edits';
import { planTaxiKgOf, STANDARD_TAXI_KG, trimProblemOf, workOutLoad } from './figures';
import { minimumBlockKgOf } from './fuelDecision';
import { isPlacedByHand, releasePlacement } from './load';
import { loadedStations, STATION_GROUPS, type StationGroup } from './stationGroups';

export interface Cure {
  label: string;
  load: Load;
}
interface Remedy {
  load: Load;
  wording: Wording;
}

const NO_CURE_REASONS: Record<Breach['kind'], string> = {
  weight:
    'No offload clears this while keeping the minimum fuel and the other limits. Replan, or check the profile.',
  cg: 'No way of placing this load is inside the envelopes. Change the load or fuel, or check the empty CG.',
  capacity: 'Offloading the excess would break another limit.',
  station: 'The load fits nowhere else without breaking another limit.',
  pins: 'Releasing them would break another limit.',
  fuelShort: 'The minimum fuel would break a weight, balance or tank limit. Offload first.',
  fuelOverCapacity:
    'The tanks cannot hold the minimum fuel within the other limits. Replan, or check the profile.',
};

/** Fuel that the pilot added goes first, then freight, then the plan's own extra fuel, and passengers last. */
function weightRemedies(
  flight: PlannedFlight,
  { load }: LoadFigures,
  excessKg: number,
  fuelCounts: boolean,
): Remedy[] {
  const lighter = (fuelFloorKg: number): Remedy => {
    const fuelOffKg = Math.max(0, Math.min(excessKg, Math.floor(load.fuelKg - fuelFloorKg + 1e-6)));
    return {
      load: { ...offload(load, excessKg - fuelOffKg), fuelKg: load.fuelKg - fuelOffKg },
      wording: describeOffload,
    };
  };
  if (!fuelCounts) return [lighter(load.fuelKg)];
  const minimumKg = minimumBlockKgOf(flight);
  const keepingPlanFuel = lighter(Math.max(flight.blockFuelKg, minimumKg));
  // Without a planned minimum, the fuel above taxi and trip is the pilot's reserve.
  const sparingFuel =
    flight.fuel.minTakeoffKg === undefined
      ? []
      : [...(keepingPlanFuel.load.paxCount === load.paxCount ? [keepingPlanFuel] : []), lighter(minimumKg)];
  const taxiAloneCures = !load.matchPlanTaxi && planTaxiKgOf(flight) - STANDARD_TAXI_KG > excessKg - 1;
  return [
    ...(taxiAloneCures ? [{ load: { ...load, matchPlanTaxi: true }, wording: describeTaxi }] : []),
    ...sparingFuel,
    lighter(load.fuelKg),
    lighter(minimumKg),
  ];
}

function cgRemedies(figures: LoadFigures): Remedy[] {
  const { load } = figures;
  const model = balanceModelOf(figures.profile);
  if (!model) return [];
  const allFree = trimProblemOf(figures, model);
  const pinsKept = {
    ...allFree,
    freeZones: unpinned(model.zones, load.pinnedZones),
    freeHolds: unpinned(model.holds, load.pinnedHolds),
  };
  const repinned = (pins: Stowage, stowage: Stowage): Stowage =>
    Object.fromEntries(Object.entries(stowage).filter(([id]) => id in pins));
  return [pinsKept, allFree].map((problem) => {
    const placement = placeJustInside(problem, figures);
    const moved = {
      ...load,
      pinnedZones: repinned(load.pinnedZones, placement.paxByZone),
      pinnedHolds: repinned(load.pinnedHolds, placement.kgByHold),
      targetZfwCgPctMac: load.targetZfwCgPctMac === undefined ? undefined : zfwCgOf(problem, placement),
    };
    return { load: moved, wording: describeMoves };
  });
}

function withinCapacity({ load, bagCount }: LoadFigures, group: StationGroup, excess: number): Load {
  if (group === 'zones') return { ...load, paxCount: load.paxCount - excess };
  if (load.freightKg >= excess) return { ...load, freightKg: load.freightKg - excess };
  return {
    ...load,
    freightKg: 0,
    pinnedBagCount: bagCount - Math.ceil((excess - load.freightKg) / load.bagMassKg),
  };
}

function stationRemedies(figures: LoadFigures, group: StationGroup): Remedy[] {
  const { pins } = STATION_GROUPS[group];
  const capped = loadedStations(figures, group)
    .filter((station) => station.pinned)
    .map((station) => [station.id, Math.min(station.amount, station.capacity)]);
  return [Object.fromEntries(capped), {}].map((pinned) => ({
    load: { ...figures.load, [pins]: pinned },
    wording: describeMoves,
  }));
}

function remediesFor(breach: Breach, flight: PlannedFlight, figures: LoadFigures): Remedy[] {
  const { load, profile } = figures;
  switch (breach.kind) {
    case 'weight':
      return weightRemedies(flight, figures, breach.excess, breach.point !== 'zfw');
    case 'cg':
      return cgRemedies(figures);
    case 'capacity':
      return [{ load: withinCapacity(figures, breach.group, breach.excess), wording: describeOffload }];
    case 'station':
      return stationRemedies(figures, breach.group);
    case 'pins':
      return [
        {
          load: { ...load, [STATION_GROUPS[breach.group].pins]: {} },
          wording: () => `Release the ${breach.group} set by hand`,
        },
      ];
    case 'fuelShort':
      return [{ load: { ...load, fuelKg: minimumBlockKgOf(flight) }, wording: describeUplift }];
    case 'fuelOverCapacity':
      return profile.maxFuelKg < minimumBlockKgOf(flight)
        ? []
        : [{ load: { ...load, fuelKg: profile.maxFuelKg }, wording: describeOffload }];
  }
}

/** The mildest remedy that, worked out in full, clears this breach and makes no new one. */
export function findCure(
  breach: Breach,
  flight: PlannedFlight,
  figures: LoadFigures,
  unit: WeightUnit,
): Outcome<Cure> {
  const tolerated = findBreaches(flight, figures, unit)
    .map(({ id }) => id)
    .filter((id) => id !== breach.id);
  const remedies = remediesFor(breach, flight, figures);
  const releasing = remedies
    .filter(({ load }) => isPlacedByHand(load))
    .map(({ load, wording }): Remedy => ({
      load: releasePlacement(load),
      wording: (...change) => `${wording(...change)}, by auto-load`,
    }));
  for (const { load, wording } of [...remedies, ...releasing]) {
    const after = workOutLoad(flight, figures.profile, load);
    if (findBreaches(flight, after, unit).every(({ id }) => tolerated.includes(id)))
      return accept({ load, label: wording(figures, after, unit) });
  }
  return refuse(NO_CURE_REASONS[breach.kind]);
}

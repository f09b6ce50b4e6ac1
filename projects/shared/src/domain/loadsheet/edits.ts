import type { AircraftProfile } from '../../records/aircraftProfile';
import type { Load } from '../../records/loadDraft';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { balanceModelOf } from '../balance/model';
import { momentKgMOf } from '../balance/moments';
import { pinsFit, totalOf } from '../balance/stowage';
import { massRule, type NumberRule } from '../typedNumber';
import { bagCountOf, bagsKgOf, trafficLoadKgOf } from './load';
import { loadedStations, STATION_GROUPS, type LoadedStation } from './stationGroups';

export const CG_RULE: NumberRule = { unit: '%MAC', min: 0, max: 60, decimals: 1 };

type Entry = 'pax' | 'bags' | 'freight' | 'hold' | 'fuel' | 'paxMass' | 'bagMass' | 'zfw';

/** Bounds are wide on purpose: an overload can be typed, and shows red. Only the tanks refuse. */
export function entryRules(profile: AircraftProfile, unit: WeightUnit): Record<Entry, NumberRule> {
  return {
    pax: { unit: 'pax', min: 0, max: 2_000, whole: true },
    bags: { unit: 'bags', min: 0, max: 5_000, whole: true },
    freight: massRule(unit, { max: 500_000 }),
    hold: massRule(unit, { max: 60_000 }),
    fuel: massRule(unit, { max: profile.maxFuelKg, maxName: 'tank capacity' }),
    paxMass: massRule(unit, { min: 20, max: 250, decimals: 1 }),
    bagMass: massRule(unit, { min: 1, max: 100, decimals: 1 }),
    zfw: massRule(unit, { min: profile.oewKg }),
  };
}

/** Sets one zone or hold by hand. The total follows only when the other stations cannot make it up. */
export function pinStation(figures: LoadFigures, station: LoadedStation, amount: number): Load {
  const { pins, total } = STATION_GROUPS[station.group];
  const stations = loadedStations(figures, station.group);
  const pinned = { ...figures.load[pins], [station.id]: amount };
  const load = { ...figures.load, [pins]: pinned };
  if (pinsFit(stations, pinned, figures[total])) return load;
  const pinnedTotal = totalOf(pinned, stations);
  return station.group === 'zones'
    ? { ...load, paxCount: pinnedTotal }
    : { ...load, freightKg: Math.max(0, pinnedTotal - figures.bagsKg) };
}

export function releaseStation(load: Load, station: LoadedStation): Load {
  const { pins } = STATION_GROUPS[station.group];
  const { [station.id]: _released, ...kept } = load[pins];
  return { ...load, [pins]: kept };
}

/** Freight makes up the total; bags stay behind only when they alone exceed it. */
export function withCargoKg(load: Load, cargoKg: number): Load {
  const fitted =
    cargoKg >= bagsKgOf(load) - 1e-6
      ? load
      : { ...load, pinnedBagCount: Math.floor(cargoKg / load.bagMassKg) };
  return { ...fitted, freightKg: Math.max(0, cargoKg - bagsKgOf(fitted)) };
}

/** Takes off at least `excessKg`: freight, then passengers with their bags, then bags set by hand. */
export function offload(load: Load, excessKg: number): Load {
  const mostKg = trafficLoadKgOf(load) - excessKg + 1e-6;
  const lighter = { ...load, freightKg: Math.max(0, load.freightKg - excessKg) };
  while (trafficLoadKgOf(lighter) > mostKg && lighter.paxCount > 0) lighter.paxCount--;
  while (trafficLoadKgOf(lighter) > mostKg && bagCountOf(lighter) > 0)
    lighter.pinnedBagCount = bagCountOf(lighter) - 1;
  return lighter;
}

/** Offloads, or boards passengers up to the seat count; freight makes up the exact figure. */
export function withZfwKg(figures: LoadFigures, zfwKg: number): Load {
  const trafficKg = zfwKg - figures.profile.oewKg;
  const load = offload(figures.load, Math.max(0, figures.zfwKg - zfwKg));
  const zones = loadedStations(figures, 'zones');
  const seatsHeldEmpty = zones.reduce(
    (seats, zone) => seats + (zone.pinned ? zone.capacity - zone.amount : 0),
    0,
  );
  while (
    load.paxCount < figures.profile.seatCount - seatsHeldEmpty &&
    trafficLoadKgOf({ ...load, paxCount: load.paxCount + 1 }) <= trafficKg
  ) {
    load.paxCount++;
  }
  return { ...load, freightKg: Math.max(0, load.freightKg + trafficKg - trafficLoadKgOf(load)) };
}

/** Takes the simulator's word for the CG of the load as it stands, and holds the load there. */
export function withSimulatorCg(figures: LoadFigures, zfwCgPctMac: number): Load {
  const model = balanceModelOf(figures.profile);
  if (!model || figures.zfwCgPctMac === undefined) return figures.load;
  const changeKgM = momentKgMOf(model, figures.zfwKg, zfwCgPctMac - figures.zfwCgPctMac);
  return {
    ...figures.load,
    targetZfwCgPctMac: zfwCgPctMac,
    simCorrectionKgM: (figures.load.simCorrectionKgM ?? 0) + changeKgM,
  };
}

export function withoutSimulatorCg(load: Load): Load {
  return { ...load, targetZfwCgPctMac: undefined, simCorrectionKgM: undefined };
}

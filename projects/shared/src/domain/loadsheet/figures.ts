import type { AircraftProfile } from '../../records/aircraftProfile';
import type { PlannedFlight } from '../../records/flight';
import type { Load } from '../../records/loadDraft';
import type { LoadFigures } from '../../records/loadsheet';
import { placeAtCg, placeWellInside, zfwCgOf, type TrimProblem } from '../balance/autoLoad';
import { balanceModelOf, type BalanceModel } from '../balance/model';
import { fuelledCgPctMac, momentKgMOf, trimNoseUpDegAt } from '../balance/moments';
import { pinsFit, spreadEvenly, unpinned } from '../balance/stowage';
import { weighUp } from '../balance/weightPoints';
import { bagCountOf, bagsKgOf, trafficLoadKgOf } from './load';

export const STANDARD_TAXI_KG = 200;

export function planTaxiKgOf(flight: PlannedFlight): number {
  return flight.fuel.taxiKg ?? STANDARD_TAXI_KG;
}

/** The load's balance problem with every station free to move. */
export function trimProblemOf(figures: LoadFigures, model: BalanceModel): TrimProblem {
  return {
    model,
    weights: figures,
    emptyMomentKgM:
      momentKgMOf(model, figures.profile.oewKg, model.emptyCgPctMac) + (figures.load.simCorrectionKgM ?? 0),
    paxMassKg: figures.paxMassKg,
    freeZones: model.zones,
    freeHolds: model.holds,
  };
}

function withBalance(figures: LoadFigures, model: BalanceModel): LoadFigures {
  const { load, paxCount, cargoKg, zfwKg, towKg, lwKg } = figures;
  // Pins that do not fit the totals are reported as a breach; the totals stay true meanwhile.
  const zonePins = pinsFit(model.zones, load.pinnedZones, paxCount) ? load.pinnedZones : {};
  const holdPins = pinsFit(model.holds, load.pinnedHolds, cargoKg) ? load.pinnedHolds : {};
  const problem = {
    ...trimProblemOf(figures, model),
    freeZones: unpinned(model.zones, zonePins),
    freeHolds: unpinned(model.holds, holdPins),
  };
  const even = {
    paxByZone: spreadEvenly(model.zones, zonePins, paxCount),
    kgByHold: spreadEvenly(model.holds, holdPins, cargoKg),
  };
  const placement =
    load.targetZfwCgPctMac === undefined
      ? placeWellInside(problem, even)
      : placeAtCg(problem, even, load.targetZfwCgPctMac);
  const zfwCgPctMac = zfwCgOf(problem, placement);
  const cgPctMac = fuelledCgPctMac(model, zfwKg, zfwCgPctMac, towKg - zfwKg);
  return {
    ...figures,
    ...placement,
    zfwCgPctMac,
    cgPctMac,
    lwCgPctMac: lwKg === undefined ? undefined : fuelledCgPctMac(model, zfwKg, zfwCgPctMac, lwKg - zfwKg),
    trimNoseUpDeg: trimNoseUpDegAt(model, cgPctMac),
  };
}

export function workOutLoad(flight: PlannedFlight, profile: AircraftProfile, load: Load): LoadFigures {
  const model = balanceModelOf(profile);
  // Outside the built-in fleet the standard taxi fuel can be more than the tanks hold.
  const taxiKg = load.matchPlanTaxi || !model ? planTaxiKgOf(flight) : STANDARD_TAXI_KG;
  const takeoffFuelKg = load.fuelKg - taxiKg;
  const figures: LoadFigures = {
    load,
    profile,
    paxCount: load.paxCount,
    paxMassKg: load.paxMassKg,
    paxKg: load.paxCount * load.paxMassKg,
    bagCount: bagCountOf(load),
    bagsKg: bagsKgOf(load),
    cargoKg: bagsKgOf(load) + load.freightKg,
    fuelKg: load.fuelKg,
    taxiKg,
    takeoffFuelKg,
    tripKg: flight.fuel.tripKg,
    ...weighUp(profile.oewKg + trafficLoadKgOf(load), takeoffFuelKg, flight.fuel.tripKg, profile),
    paxByZone: {},
    kgByHold: {},
  };
  return model ? withBalance(figures, model) : figures;
}

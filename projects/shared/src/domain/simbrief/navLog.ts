import type { NavFix } from '../../records/plan';
import type { MassReader } from './loading';
import {
  codeOf,
  durationSOf,
  instantOf,
  numberOf,
  sectionOf,
  wrappedSectionsOf,
  type Section,
} from './values';

export function readFixes(reply: Section, kgOf: MassReader): NavFix[] {
  const offAt = instantOf(sectionOf(reply.times).est_off);
  const takeoffFuelKg = kgOf(sectionOf(reply.fuel).plan_takeoff);
  let distanceFromOriginNm = 0;

  return wrappedSectionsOf(reply.navlog, 'fix').map((fix, seq) => {
    const elapsedS = durationSOf(fix.time_total);
    const usedKg = kgOf(fix.fuel_totalused);
    const altitudeFt = numberOf(fix.altitude_feet);
    distanceFromOriginNm += numberOf(fix.distance, 0) ?? 0;
    return {
      seq,
      ident: codeOf(fix.ident) ?? '?',
      airway: codeOf(fix.via_airway),
      lat: numberOf(fix.pos_lat, -90, 90),
      lon: numberOf(fix.pos_long, -180, 180),
      plannedAltFt: altitudeFt && Math.round(altitudeFt),
      plannedEto:
        offAt === undefined || elapsedS === undefined
          ? undefined
          : new Date(Date.parse(offAt) + elapsedS * 1000).toISOString(),
      // This is what the OFP prints; `fuel_plan_onboard` can be hundreds of kg lower.
      plannedFuelKg:
        takeoffFuelKg === undefined || usedKg === undefined || usedKg > takeoffFuelKg
          ? undefined
          : takeoffFuelKg - usedKg,
      plannedGroundSpeedKt: numberOf(fix.groundspeed, 0),
      distanceFromOriginNm,
    };
  });
}

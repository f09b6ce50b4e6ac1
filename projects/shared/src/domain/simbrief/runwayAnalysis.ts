import type { PlannedFlight } from '../../records/flight';
import type { Runway } from '../../records/plan';
import { M_PER_FT } from '../units';
import type { MassReader } from './loading';
import { codeOf, numberOf, sectionOf, sectionsOf, type Section } from './values';

/** Runway lengths are in feet, even in a kg plan. */
function metresOf(feet: unknown): number | undefined {
  const lengthFt = numberOf(feet, 10, 30_000);
  return lengthFt && Math.round(lengthFt * M_PER_FT);
}

export function readRunways(analysis: Section, originIcao: string, destIcao: string): Runway[] {
  const byName = new Map<string, Runway>();
  for (const [airportIcao, phase] of [
    [originIcao, analysis.takeoff],
    [destIcao, analysis.landing],
  ] as const) {
    for (const runway of sectionsOf(sectionOf(phase).runway)) {
      const ident = codeOf(runway.identifier);
      if (!ident) continue;
      byName.set(`${airportIcao} ${ident}`, {
        airportIcao,
        ident,
        headingDeg: numberOf(runway.true_course, 0, 360),
        lengthM: metresOf(runway.length),
        toraM: metresOf(runway.length_tora),
        ldaM: metresOf(runway.length_lda),
        elevationFt: numberOf(runway.elevation),
      });
    }
  }
  return [...byName.values()];
}

export function readPlanSpeeds(analysis: Section, kgOf: MassReader): PlannedFlight['planSpeeds'] {
  const takeoff = sectionOf(analysis.takeoff);
  const conditions = sectionOf(takeoff.conditions);
  const runway =
    sectionsOf(takeoff.runway).find(({ identifier }) => identifier === conditions.planned_runway) ?? {};
  const landing = sectionOf(analysis.landing);
  const dry = sectionOf(landing.distance_dry);
  const [v1Kt, vrKt, v2Kt, vrefKt] = [
    runway.speeds_v1,
    runway.speeds_vr,
    runway.speeds_v2,
    dry.speeds_vref,
  ].map((speed) => numberOf(speed, 1, 400));
  return {
    takeoff: v2Kt
      ? {
          runwayIdent: codeOf(runway.identifier),
          weightKg: kgOf(conditions.planned_weight),
          flap: codeOf(runway.flap_setting),
          v1Kt,
          vrKt,
          v2Kt,
          flexC: numberOf(runway.flex_temperature),
        }
      : undefined,
    landing: vrefKt
      ? {
          runwayIdent: codeOf(sectionOf(landing.conditions).planned_runway),
          weightKg: kgOf(dry.weight),
          flap: codeOf(dry.flap_setting),
          vrefKt,
        }
      : undefined,
  };
}

import type { AircraftProfile } from '../../records/aircraftProfile';
import type { PerfCalc } from '../../records/perfCalc';
import { toTenthKt, windComponents, type WindComponents } from './wind';

const PERFORMANCE_FIELDS = [
  'refWeightKg',
  'vrefBaseKt',
  'toDistBaseM',
  'ldgDistBaseM',
  'maxFlexC',
  'takeoffSpeeds',
] as const;
export type PerformanceProfile = AircraftProfile &
  Required<Pick<AircraftProfile, (typeof PERFORMANCE_FIELDS)[number]>>;

export interface PerformanceInput extends Pick<
  PerfCalc,
  'phase' | 'weightKg' | 'flap' | 'windDirDeg' | 'windKt' | 'oatC' | 'qnhHpa' | 'surface' | 'availableM'
> {
  headingDeg: number;
  elevationFt: number;
}

export type Speeds = Pick<PerfCalc, 'v1Kt' | 'vrKt' | 'v2Kt' | 'vrefKt' | 'flexC'>;

export type PerformanceResult = { wind: WindComponents } & (
  | { verdict: 'tailwind' }
  | { verdict: 'tooShort'; requiredM: number; marginM: number }
  | { verdict: 'permitted'; requiredM: number; marginM: number; speeds: Speeds }
);

export const MAX_TAILWIND_KT = 10;
const STANDARD_QNH_HPA = 1013.25;
const FT_PER_HPA = 27;
const DEFAULT_V2_FACTOR = 1.09;
const WET_V1_CUT_KT = 8;
/** Stands in for the minimum control speeds, as a share of the type's reference speed. */
const SPEED_FLOOR_SHARE = 0.8;

export function hasPerformanceData(profile: AircraftProfile): profile is PerformanceProfile {
  return PERFORMANCE_FIELDS.every((field) => profile[field] !== undefined);
}

function requiredDistanceM(profile: PerformanceProfile, input: PerformanceInput, headwindKt: number): number {
  const thousandsFt = input.elevationFt / 1000;
  const aboveIsaC = Math.max(0, input.oatC - (15 - 1.98 * thousandsFt));
  return (
    (input.phase === 'takeoff' ? profile.toDistBaseM : profile.ldgDistBaseM) *
    (input.weightKg / profile.refWeightKg) ** 2 *
    (1 + 0.07 * thousandsFt) *
    (1 + 0.01 * aboveIsaC) *
    (1 - headwindKt * (headwindKt >= 0 ? 0.01 : 0.05)) *
    (input.surface === 'wet' ? 1.15 : 1)
  );
}

/** The hottest whole degree at which the distance still fits, at pressure altitude. */
function flexTemperatureC(
  profile: PerformanceProfile,
  input: PerformanceInput,
  headwindKt: number,
): number | undefined {
  const elevationFt = input.elevationFt + (STANDARD_QNH_HPA - input.qnhHpa) * FT_PER_HPA;
  for (let oatC = Math.floor(profile.maxFlexC); oatC > input.oatC; oatC--) {
    if (requiredDistanceM(profile, { ...input, elevationFt, oatC }, headwindKt) <= input.availableM)
      return oatC;
  }
  return undefined;
}

function speedsFor(profile: PerformanceProfile, input: PerformanceInput, headwindKt: number): Speeds {
  const vrefKt = profile.vrefBaseKt * Math.sqrt(input.weightKg / profile.refWeightKg);
  if (input.phase === 'landing') return { vrefKt };
  const { v2FactorByFlap, vrBelowV2Kt, v1BelowVrKt } = profile.takeoffSpeeds;
  const floored = (speedKt: number): number =>
    Math.round(Math.max(speedKt, profile.vrefBaseKt * SPEED_FLOOR_SHARE));
  const v2Kt = floored(vrefKt * (v2FactorByFlap[input.flap] ?? DEFAULT_V2_FACTOR));
  const vrKt = floored(v2Kt - vrBelowV2Kt);
  const v1Kt = floored(vrKt - v1BelowVrKt - (input.surface === 'wet' ? WET_V1_CUT_KT : 0));
  return { v1Kt, vrKt, v2Kt, flexC: flexTemperatureC(profile, input, headwindKt) };
}

export function calculatePerformance(
  profile: PerformanceProfile,
  input: PerformanceInput,
): PerformanceResult {
  const wind = windComponents(input.windDirDeg, input.windKt, input.headingDeg);
  if (toTenthKt(-wind.headwindKt) > MAX_TAILWIND_KT) return { verdict: 'tailwind', wind };
  const requiredM = requiredDistanceM(profile, input, wind.headwindKt);
  const marginM = input.availableM - requiredM;
  if (marginM < 0) return { verdict: 'tooShort', wind, requiredM, marginM };
  return {
    verdict: 'permitted',
    wind,
    requiredM,
    marginM,
    speeds: speedsFor(profile, input, wind.headwindKt),
  };
}

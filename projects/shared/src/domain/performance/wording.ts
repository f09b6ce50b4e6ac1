import type { Phase } from '../../records/perfCalc';
import { formatQuantity } from '../units';
import { MAX_TAILWIND_KT, type PerformanceResult, type Speeds } from './calculate';

export function describeVerdict(result: PerformanceResult): string {
  if (result.verdict === 'tailwind') return `Not permitted: the tailwind is above ${MAX_TAILWIND_KT} kt`;
  return result.verdict === 'tooShort'
    ? `Not permitted: the runway is ${formatQuantity(Math.max(1, -result.marginM), 'm')} too short`
    : 'The runway is long enough';
}

/** Each figure with its unit, by its name. */
export function speedFigures(
  phase: Phase,
  { v1Kt, vrKt, v2Kt, vrefKt, flexC }: Speeds,
): Record<string, string> {
  if (phase === 'landing') return { Vref: formatQuantity(vrefKt, 'kt') };
  return {
    V1: formatQuantity(v1Kt, 'kt'),
    VR: formatQuantity(vrKt, 'kt'),
    V2: formatQuantity(v2Kt, 'kt'),
    Flex: flexC === undefined ? 'TOGA' : formatQuantity(flexC, '°C'),
  };
}

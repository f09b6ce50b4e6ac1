import { HPA_PER_INHG } from '../units';

/** What the performance tools need of a METAR. A group that is missing or garbled stays undefined. */
export interface Observation {
  /** True. Absent when the wind is variable or not reported. */
  windDirDeg?: number;
  windVariable?: boolean;
  windKt?: number;
  gustKt?: number;
  oatC?: number;
  qnhHpa?: number;
}

const KT_PER_UNIT: Record<string, number> = { KT: 1, MPS: 1.94384, KMH: 0.539957 };
/** Remarks, trends and military colour states end the observation; a wind after them is a forecast. */
const END_OF_OBSERVATION = /^(RMK|TEMPO|BECMG|NOSIG|INTER|FM\d{4,6}|PROB\d\d|BLU\+?|WHT|GRN|YLO\d?|AMB|RED)$/;

export function readMetar(raw: string): Observation {
  const all = raw.toUpperCase().split(/[\s=]+/);
  const end = all.findIndex((group) => END_OF_OBSERVATION.test(group));
  const groups = end < 0 ? all : all.slice(0, end);
  const first = (pattern: RegExp): (string | undefined)[] =>
    pattern.exec(groups.find((group) => pattern.test(group)) ?? '') ?? [];

  const [, direction, speed, gust, speedUnit = ''] = first(
    /^([0-2]\d\d|3[0-5]\d|360|VRB)P?(\d\d|1\d\d)(?:GP?(\d{2,3}))?(KT|MPS|KMH)$/,
  );
  const [, temperature] = first(/^(M?\d\d)\/(?:M?\d\d|\/\/|XX|M)?$/);
  const [, hectopascals] = first(/^Q(0[89]\d\d|10\d\d)(?:\.\d)?$/);
  const [, hundredthsInHg] = first(/^A(2[5-9]\d\d|3[0-2]\d\d)$/);

  const whole = (digits: string | undefined, scale = 1): number | undefined =>
    // Adding zero turns "M00" into 0.
    digits === undefined ? undefined : Math.round(Number(digits.replace('M', '-')) * scale) + 0;
  return {
    windDirDeg: direction === 'VRB' ? undefined : whole(direction),
    windVariable: direction === 'VRB',
    windKt: whole(speed, KT_PER_UNIT[speedUnit]),
    gustKt: whole(gust, KT_PER_UNIT[speedUnit]),
    oatC: whole(temperature),
    qnhHpa: whole(hectopascals) ?? whole(hundredthsInHg, HPA_PER_INHG / 100),
  };
}

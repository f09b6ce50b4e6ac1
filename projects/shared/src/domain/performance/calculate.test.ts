import { expect, test } from 'vitest';
import { builtInProfile, FLEET } from '../../fleet/fleet';
import { accept } from '../outcome';
import { calculatePerformance } from './calculate';
import { performanceRules, readQnhHpa } from './entries';
import { describeVerdict, speedFigures } from './wording';

const profile = {
  ...builtInProfile('A320'),
  refWeightKg: 60_000,
  toDistBaseM: 1_600,
  ldgDistBaseM: 1_400,
  vrefBaseKt: 130,
};
const calm = {
  phase: 'takeoff',
  weightKg: 60_000,
  flap: '2',
  headingDeg: 270,
  availableM: 5_000,
  elevationFt: 0,
  windDirDeg: 270,
  windKt: 0,
  oatC: 15,
  qnhHpa: 1013.25,
  surface: 'dry',
};
const calculate = (changes: object) => calculatePerformance(profile, { ...calm, ...changes });

test.each([
  ['nothing', {}, 1],
  ['weight', { weightKg: 66_000 }, 1.1 * 1.1],
  ['elevation', { elevationFt: 2_000, oatC: 11.04 }, 1.14],
  ['heat', { oatC: 35 }, 1.2],
  ['cold, which earns nothing', { oatC: -10 }, 1],
  ['headwind', { windKt: 20, windDirDeg: 330 }, 0.9],
  ['a 5 kt tailwind', { windKt: 5, windDirDeg: 90 }, 1.25],
  ['a variable wind', { windKt: 3, windDirDeg: undefined }, 1.15],
  ['a wet runway', { surface: 'wet' }, 1.15],
  [
    'all together',
    { weightKg: 66_000, elevationFt: 2_000, oatC: 31.04, windKt: 5, windDirDeg: 90, surface: 'wet' },
    1.21 * 1.14 * 1.2 * 1.25 * 1.15,
  ],
])('distance with %s', (_factor, changes, factor) => {
  expect(calculate(changes)).toMatchObject({
    requiredM: expect.closeTo(1_600 * factor, 6),
    marginM: expect.closeTo(5_000 - 1_600 * factor, 6),
  });
  expect(calculate({ ...changes, phase: 'landing' }).requiredM).toBeCloseTo(1_400 * factor, 6);
});

test('Vref goes with the root of the weight', () => {
  expect(calculate({ phase: 'landing', weightKg: 72_600 }).speeds.vrefKt).toBeCloseTo(143, 9);
});

test('20 kt at 120° off the runway is a 10 kt tailwind, and allowed; more is not', () => {
  expect(calculate({ windKt: 20, windDirDeg: 30 }).verdict).toBe('permitted');
  expect(calculate({ windKt: 20, windDirDeg: 31 }).verdict).toBe('tailwind');
});

test('350 t on 1,000 m is not permitted, and has no speeds', () => {
  const result = calculatePerformance(builtInProfile('B77W'), {
    ...calm,
    weightKg: 350_000,
    availableM: 1_000,
  });
  expect(describeVerdict(result)).toMatch(/^Not permitted: the runway is [\d,]+ m too short/);
  expect(result).not.toHaveProperty('speeds');
});

test('flex is the hottest degree that fits, falls with QNH, and gives way to TOGA', () => {
  expect(calculate({ availableM: 2_090 }).speeds.flexC).toBe(45);
  // 898 ft of pressure altitude: ISA is 13.2 °C, and 2,090 / (1,600 × 1.063) leaves 22.9 °C above it.
  expect(calculate({ availableM: 2_090, qnhHpa: 980 }).speeds.flexC).toBe(36);
  expect(calculate({}).speeds.flexC).toBe(profile.maxFlexC);
  expect(speedFigures('takeoff', calculate({ availableM: 1_605 }).speeds).Flex).toBe('TOGA');
});

test('V1 ≤ VR ≤ V2 on every type, light and heavy, dry and wet', () => {
  for (const type of FLEET) {
    for (const changes of [{ weightKg: type.oewKg, surface: 'wet' }, { weightKg: type.mtowKg }]) {
      const { v1Kt, vrKt, v2Kt } = calculatePerformance(type, {
        ...calm,
        ...changes,
        flap: type.flapOptions[0],
      }).speeds;
      expect(v1Kt <= vrKt && vrKt <= v2Kt, type.id).toBe(true);
    }
  }
});

test.each(['29.92', '29,92', 'A2992', 'q1013', '1013 hPa'])('QNH typed as %s is 1013 hPa', (text) => {
  expect(readQnhHpa(text, performanceRules(profile, 'kg').qnhHpa)).toEqual(accept(1013));
});

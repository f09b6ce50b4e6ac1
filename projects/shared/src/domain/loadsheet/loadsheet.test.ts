import { expect, test } from 'vitest';
import { imported, NOW, replyWith, valueOf } from '../../../../../tests/support/examples';
import { builtInFor, builtInProfile } from '../../fleet/fleet';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { cgRangeAt } from '../balance/envelope';
import { balanceModelOf } from '../balance/model';
import { marginKg } from '../balance/weightPoints';
import { chartExtentOf, chartScale, plottedPointsOf } from '../drawing/envelopeChart';
import { manualPlan } from '../flight/manualPlan';
import { sum } from '../numbers';
import { refuse } from '../outcome';
import { unitToKg } from '../units';
import { findBreaches } from './breaches';
import { findCautions } from './cautions';
import { findCure } from './cures';
import { preliminarySheet } from './editions';
import { workOutLoad } from './figures';
import { fmsEntries } from './fms';
import { decideFuel } from './fuelDecision';
import { loadFromPlan } from './load';
import { airlineSheetText } from './sheetText';

const { flight, profile, loaded } = imported();
const breachIds = (figures: LoadFigures) => findBreaches(flight, figures, 'kg').map(({ id }) => id);
const firstCure = (figures: LoadFigures, plan = flight) =>
  findCure(findBreaches(plan, figures, 'kg')[0], plan, figures, 'kg');

test('the weights follow the formulas, with 200 kg of taxi fuel until the plan is matched', () => {
  const zfwKg = 42_500 + 156 * 84 + 2_870;
  expect(loaded()).toMatchObject({
    zfwKg,
    towKg: zfwKg + 6_911 - 200,
    lwKg: zfwKg + 6_911 - 200 - 4_410,
    underloadKg: 64_300 - zfwKg,
    limitedBy: 'zfw',
  });
  expect(loaded({ matchPlanTaxi: true })).toMatchObject({ towKg: 65_125, lwKg: 60_715 });
});

test('bags follow the passengers; freight and holds set by hand stay', () => {
  expect(loaded({ paxCount: 78, pinnedHolds: { 5: 400 } })).toMatchObject({
    bagCount: 74,
    cargoKg: 74 * 15 + 650,
    kgByHold: { 5: 400 },
  });
  expect(loaded({ paxCount: 140, pinnedBagCount: 90 })).toMatchObject({ paxKg: 140 * 84, bagsKg: 90 * 15 });
});

test('a landing weight of 145,505 lb is legal against 66,000 kg', () => {
  expect(marginKg(unitToKg(145_505, 'lb'), 66_000)).toBe(0);
});

test('legal at take-off but too far aft at zero fuel is a breach, cured by moving load', () => {
  const figures = loaded({ freightKg: 3_000, fuelKg: 17_000, pinnedHolds: { 1: 0 } });
  expect(breachIds(figures)).toContain('zfw-cg');
  expect(breachIds(figures)).not.toContain('tow-cg');
  expect(valueOf(firstCure(loaded({ freightKg: 3_000, pinnedHolds: { 1: 0 } }))).label).toMatch(
    /^Move [\d,]+ kg from holds? .* to hold 1$/,
  );
});

test('a point just inside a limit is drawn inside it, and one just outside is not', () => {
  const model = balanceModelOf(profile)!;
  const { zfwKg } = loaded();
  const { aftPct } = cgRangeAt(model.envelopes.zfw, zfwKg);
  for (const beyondPct of [-0.06, 0.06]) {
    const figures = loaded({ targetZfwCgPctMac: aftPct + beyondPct });
    const [point] = plottedPointsOf(model, figures);
    const { place } = chartScale(chartExtentOf(model, [point]), { width: 300, height: 300 }, 'lb');
    const isDrawnInside = place(point).x < place({ massKg: zfwKg, cgPctMac: aftPct }).x;
    expect([isDrawnInside, point.isInside, !breachIds(figures).includes('zfw-cg')]).toEqual(
      Array(3).fill(beyondPct < 0),
    );
  }
});

test('without trip fuel there is no landing weight', () => {
  const { flight: manual } = manualPlan(
    { originIcao: 'EGLL', destIcao: 'LIRF', blockFuelKg: 6_000 },
    profile,
  );
  expect(workOutLoad(manual, profile, loadFromPlan(manual, false))).toMatchObject({
    towKg: 48_300,
    lwKg: undefined,
    lwCgPctMac: undefined,
  });
});

test.each([
  [{ freightKg: 6_888 }, 'Offload 412 kg of freight'],
  [{ fuelKg: 14_000 }, 'Offload 464 kg of fuel'],
  [{ paxCount: 176 }, 'Offload 2 passengers and 2 bags'],
  [{ fuelKg: 4_000 }, 'Add 2,911 kg of fuel'],
  [{ pinnedHolds: { 5: 1_600 } }, 'Move 103 kg from hold 5 to holds 1 and 3'],
  [{ pinnedHolds: { 1: 3_000 } }, 'Release the holds set by hand'],
])('%j is cured by "%s"', (entries, label) => {
  const cure = valueOf(firstCure(loaded(entries)));
  expect(cure.label).toBe(label);
  expect(breachIds(loaded(cure.load))).toEqual([]);
});

test('where the taxi difference alone is over a limit, the cure is Match plan', () => {
  const tight = imported(replyWith({ weights: { max_ldw: '60715' } }));
  expect(valueOf(firstCure(tight.loaded(), tight.flight)).label).toBe('Match plan: taxi fuel 260 kg');
});

test('where no cure exists, the reason is given', () => {
  const empty = workOutLoad(
    flight,
    { ...profile, emptyCgPctMac: 50 },
    { ...loaded().load, paxCount: 0, freightKg: 0 },
  );
  expect(firstCure(empty)).toEqual(refuse(expect.stringContaining('check the empty CG')));
});

test('fuel below the plan’s minimum warns without blocking', () => {
  const figures = loaded({ fuelKg: 6_000 });
  expect(breachIds(figures)).toEqual([]);
  expect(findCautions(flight, figures, 'kg')).toEqual(['Fuel is 911 kg below the plan’s minimum']);
  expect(decideFuel(flight, figures)).toMatchObject({
    landingFuelKg: 1_390,
    reservesKg: 2_020,
    aboveReservesKg: -630,
  });
});

test('the FMS figures are in the cockpit’s form, with trim only from a table', () => {
  const card = (figures: LoadFigures, unit: WeightUnit) =>
    fmsEntries(flight, figures, unit).map((entry) => Object.values(entry).join(' '));
  expect(card(loaded({ targetZfwCgPctMac: 30 }), 'kg')).toEqual([
    'ZFW 58.5 t',
    'ZFWCG 30.0 %MAC',
    'BLOCK 6.9 t',
    expect.stringMatching(/^TO CG 30\.\d %MAC/),
    expect.stringMatching(/^TRIM UP0\.\d/),
  ]);
  const boeing = card(workOutLoad(flight, builtInProfile('B738')!, loaded().load), 'lb');
  expect(boeing).toContain('RESERVES 4.5 klb');
  expect(boeing.join()).not.toContain('TRIM');
  expect(card({ ...loaded({ fuelKg: 98 }), profile: { ...profile, mtowKg: 1_111 } }, 'kg')).toContain(
    'BLOCK 98 kg',
  );
});

test('markup stays text on the printed sheet', () => {
  const callsign = '<b>"A&{B}"';
  expect(
    airlineSheetText(preliminarySheet({ ...flight, callsign }, loaded(), undefined, NOW), 'kg'),
  ).toContain(callsign);
});

test('a plan-matched copy scales its zones to the plan’s seats, and the 777F is picked by base type', () => {
  const dense = imported(replyWith({ aircraft: { max_passengers: '186' } })).profile;
  expect(sum(balanceModelOf(dense)!.zones.map(({ capacity }) => capacity))).toBe(186);
  expect(builtInFor({ icaoType: 'B77L', baseType: 'B77F', airframeKey: '' })?.id).toBe('B77F');
});

import { blockTimes } from '@efb/shared/domain/flight/logbook';
import { packPlan } from '@efb/shared/domain/flight/planParts';
import { preliminarySheet } from '@efb/shared/domain/loadsheet/editions';
import { workOutLoad } from '@efb/shared/domain/loadsheet/figures';
import { loadFromPlan } from '@efb/shared/domain/loadsheet/load';
import type { Outcome } from '@efb/shared/domain/outcome';
import { matchProfileToPlan } from '@efb/shared/domain/profiles/planMatch';
import { readPlan } from '@efb/shared/domain/simbrief/readPlan';
import { samplePlanReply } from '@efb/shared/domain/simbrief/samplePlan';
import type { Load } from '@efb/shared/records/loadDraft';

export const NOW = '2027-01-06T12:00:00.000Z';
export const NOW_MS = Date.parse(NOW);

export function valueOf<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) throw new Error(outcome.message);
  return outcome.value;
}

/** The sample plan as SimBrief's reply, with some of its sections changed. */
export function replyWith(changes: Record<string, unknown> = {}, nowMs = NOW_MS) {
  const reply = JSON.parse(samplePlanReply(nowMs));
  for (const [section, change] of Object.entries(changes)) {
    const isPatch =
      change?.constructor === Object && Object.keys(change).length > 0 && !Array.isArray(reply[section]);
    reply[section] = isPatch ? { ...reply[section], ...change } : change;
  }
  return JSON.stringify(reply);
}

/** A plan with its matched profile and its untouched load. */
export function imported(replyText = replyWith()) {
  const plan = valueOf(readPlan(replyText));
  const profile = matchProfileToPlan(plan.flight, [], 'profile');
  const load = loadFromPlan(plan.flight, false);
  return {
    ...plan,
    plan,
    profile,
    load,
    loaded: (changes: Partial<Load> = {}) => workOutLoad(plan.flight, profile, { ...load, ...changes }),
  };
}

export function copiesOf<Item>(record: Item, count: number, vary: (index: number) => object = () => ({})) {
  return Array.from({ length: count }, (_, index) => ({ ...record, id: `copy${index}`, ...vary(index) }));
}

/** One valid record of each synced kind. The children belong to the flight "flight". */
export function exampleRecords(uid: string) {
  const { plan, profile, load, loaded, weather, runways } = imported();
  const { ofpText, ...flight } = plan.flight;
  const child = { id: 'child', flightId: 'flight' };
  return {
    users: {
      id: uid,
      email: 'pilot@example.com',
      network: 'vatsim',
      weightUnit: 'kg',
      disclaimerAccepted: true,
      createdAt: NOW,
    },
    aircraftProfiles: { ...profile, editedFields: ['oewKg'], cabinCarriesFreight: false },
    flights: {
      ...flight,
      id: 'flight',
      aircraftProfileId: profile.id,
      status: 'completed',
      distanceFlownNm: 0,
      importedAt: NOW,
      partCount: 5,
      planSpeeds: { landing: { vrefKt: 131 } },
      blockOff: NOW,
      blockOn: NOW,
      remainingFuelKg: 2_000,
    },
    planParts: packPlan('flight', { ...plan, ofpText })[0],
    loadDrafts: { ...child, load },
    loadsheets: { ...preliminarySheet(flight, loaded(), undefined, NOW), ...child, state: 'final' },
    fixStamps: { ...child, seq: 0, actualTime: NOW, actualFuelKg: 6_000 },
    perfCalcs: {
      ...child,
      ...{
        phase: 'takeoff',
        airportIcao: 'EGLL',
        runwayIdent: '27L',
        weightKg: 65_000,
        flap: '1+F',
        surface: 'dry',
        createdAt: NOW,
      },
      ...{
        windDirDeg: 270,
        windKt: 15,
        oatC: 12,
        qnhHpa: 1016,
        requiredM: 1_200,
        availableM: 3_658,
        marginM: 2_458,
      },
      ...{ loadsheetWeightKg: 65_000, v1Kt: 143, vrKt: 145, v2Kt: 147, flexC: 67 },
    },
    scratchpads: { ...child, text: 'Squawk 4721', updatedAt: NOW },
    weatherReports: weather[0],
    airportRunways: { id: 'EGLL', airportIcao: 'EGLL', runways: runways.slice(0, 4) },
    acarsMessages: {
      ...child,
      direction: 'out',
      station: 'SIM214',
      peer: 'OPS',
      type: 'telex',
      text: 'HELLO',
      sentAt: NOW,
      status: 'sent',
    },
    checklists: {
      id: 'checklist',
      title: 'Before start',
      items: [{ id: 'item', text: 'Beacon on', done: false }],
    },
    logEntries: {
      id: 'entry',
      originIcao: 'EGLL',
      destIcao: 'LIRF',
      aircraftType: 'A20N',
      remarks: '',
      ...blockTimes('2027-01-06', '12:40', '15:05'),
    },
  };
}

import { manualPlan } from '@efb/shared/domain/flight/manualPlan';
import { newFlightChanges } from '@efb/shared/domain/flight/newFlight';
import { type RecordChange, type RecordKind, SYNCED_KINDS } from '@efb/shared/recordKinds';
import type { Flight } from '@efb/shared/records/flight';
import type { PlanPart } from '@efb/shared/records/plan';
import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { exampleRecords, NOW_MS } from '../support/examples';
import { FakeFirestore } from './fakeFirestore';
import { Ledger } from './ledger';
import { SimulatedDevice, UID } from './simulatedDevice';

const STEPS = 120;
const examples = exampleRecords(UID);
const smallProfile = { ...examples.aircraftProfiles, balance: undefined, builtIn: true };

/** What a pilot might save next on this device. Every value is new, so that a lost one shows. */
function pilotActions(
  device: SimulatedDevice,
  serial: number,
  pick: <Item>(items: Item[]) => Item,
): (() => RecordChange[] | undefined)[] {
  const { tables } = device.store.state.getState();
  const user = tables.users.get(UID)!;
  const flight = tables.flights.get(user.currentFlightId ?? '');
  const entry = pick([...tables.logEntries.values()]);
  const wrongTime = new Date(NOW_MS + pick([-400, -1, 0, 900]) * 86_400_000 + serial).toISOString();
  const child = (kind: RecordKind, fields: object) =>
    flight && [{ kind, put: { ...examples[kind], id: flight.id, flightId: flight.id, ...fields } }];
  const notes = flight && tables.scratchpads.get(flight.id);
  const previous = flight && {
    flight,
    notes,
    stamps: [],
    editions: [...tables.loadsheets.values()].filter(({ flightId }) => flightId === flight.id),
  };
  const plan = manualPlan({ originIcao: 'EGLL', destIcao: pick(['LIRF', 'EHAM']) }, smallProfile);
  return [
    () => [{ kind: 'logEntries', put: { ...examples.logEntries, id: `entry${serial}` } }],
    () => entry && [{ kind: 'logEntries', put: { ...entry, remarks: `remark ${serial}` } }],
    () => entry && [{ kind: 'logEntries', put: { ...entry, fuelUsedKg: serial } }],
    () => entry && pick([undefined, [{ kind: 'logEntries', remove: entry.id }]]),
    () => [{ kind: 'users', put: { ...user, [pick(['simbriefUsername', 'hoppieLogon'])]: `name${serial}` } }],
    () =>
      newFlightChanges({
        plan,
        profile: smallProfile,
        user,
        previous,
        flightId: `flight${serial}`,
        importedAt: wrongTime,
      }),
    () => flight && pick([undefined, [{ kind: 'flights', remove: flight.id }]]),
    () =>
      flight && [
        { kind: 'flights', put: { ...flight, distanceFlownNm: serial } },
        ...child('fixStamps', { actualFuelKg: serial }),
      ],
    () =>
      flight && [
        { kind: 'flights', put: { ...flight, remainingFuelKg: serial } },
        { kind: 'logEntries', put: { ...examples.logEntries, id: `closed${serial}` } },
      ],
    () => child('loadDrafts', { load: { ...examples.loadDrafts.load, freightKg: serial } }),
    () => child('scratchpads', { text: `${notes?.text ?? ''}[${serial}]`, updatedAt: wrongTime }),
    () => child('loadsheets', { id: `sheet${serial}`, profile: smallProfile, issuedAt: wrongTime }),
  ];
}

function assertImportsWhole(flights: Iterable<Flight>, parts: PlanPart[], where: string) {
  for (const { id, partCount } of flights)
    assert.equal(
      parts.filter(({ flightId }) => flightId === id).length,
      partCount,
      `${id} is half there ${where}`,
    );
}

/** Runs one seeded schedule on two devices, and throws if anything was lost. */
export async function runSchedule(seed: number, breaksMark = false) {
  let [state, serial, nowMs] = [seed, 0, 10_000];
  const random = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const firestore = new FakeFirestore();
  // A write can commit after one that was stamped later.
  const world = {
    firestore,
    breaksMark,
    newId: () => `id${++serial}`,
    stampMs: () => (nowMs += 50) - Math.floor(random() * 2_000),
    after(delayMs: number, task: () => void) {
      const dueMs = nowMs + delayMs;
      return () => {
        nowMs = Math.max(nowMs, dueMs);
        task();
      };
    },
  };
  const devices = ['A', 'B'].map((name) => new SimulatedDevice(name, world));
  const ledger = new Ledger();

  async function letOneThingHappen(device: SimulatedDevice) {
    const chosen = pick(device.pending.filter(({ needsNetwork }) => device.isOnline || !needsNetwork));
    if (!chosen) return;
    const index = device.pending.findIndex(
      (other) => other === chosen || (chosen.lane && other.lane === chosen.lane),
    );
    device.pending.splice(index, 1)[0].happen();
    await settle();
  }
  async function restart(device: SimulatedDevice) {
    device.restart();
    await settle();
    const { tables, pending } = device.store.state.getState();
    const ownImports = pending
      .filter(({ kind, rev, data }) => kind === 'flights' && rev === 0 && data)
      .map(({ data }) => data);
    assertImportsWhole(ownImports, [...tables.planParts.values()], `on ${device.name}`);
  }
  async function runUntilQuiet() {
    for (let turns = 0; turns === 0 || devices.some(({ pending }) => pending.length > 0); turns++) {
      assert(turns < 5_000, 'sync never came to rest');
      for (const device of devices) await letOneThingHappen(device);
      for (const device of devices) device.hearFromServer();
    }
  }

  firestore.commit([{ kind: 'users', id: UID, data: examples.users, rev: 1, writeIds: [] }], 1);
  for (const device of devices) await restart(device);
  await runUntilQuiet();

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const roll = random();
    if (roll < 0.3) ledger.save(device, pick(pilotActions(device, ++serial, pick))() ?? []);
    else if (roll < 0.35) device.isOnline = !device.isOnline;
    else if (roll < 0.4) await restart(device);
    else if (roll < 0.43) firestore.refusesEverything = random() < 0.4;
    else if (roll < 0.46) device.isFull = random() < 0.4;
    else for (let count = pick([1, 2, 8]); count > 0; count--) await letOneThingHappen(device);
    await settle();
    device.hearFromServer();
    assertImportsWhole(
      firestore.live('flights').values(),
      [...firestore.live('planParts').values()],
      'on the server',
    );
  }

  firestore.refusesEverything = false;
  for (const device of devices) Object.assign(device, { isOnline: true, isFull: false });
  await runUntilQuiet();
  for (const device of devices) device.sync!.retryRefused();
  await settle();
  await runUntilQuiet();

  ledger.check(firestore);
  for (const device of devices) {
    // Read back from storage alone, so that what is compared would also survive.
    await restart(device);
    for (const flightId of firestore.live('flights').keys()) await device.store.loadFlight(flightId);
    const { tables, pending } = device.store.state.getState();
    assert.deepEqual(pending, [], `${device.name} still has changes to send`);
    for (const kind of SYNCED_KINDS)
      assert.deepEqual(
        tables[kind],
        firestore.live(kind),
        `${kind} on ${device.name} differ from the server's`,
      );
  }
}

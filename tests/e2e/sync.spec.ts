import { expect } from '@playwright/test';
import { seedRecords, storedRecords } from '../support/backend';
import { storedOnDevice } from '../support/deviceStore';
import { copiesOf, exampleRecords, replyWith } from '../support/examples';
import { test } from '../support/fixtures';
import { flyWithoutSimbrief, importReply, stampWithFuel } from '../support/stories';
import { Tablet } from '../support/tablet';

test('an offline edit survives a restart, and reaches a second device once online', async ({
  tablet,
  secondTablet,
}) => {
  await tablet.goOffline();
  await tablet.loadSample();
  await tablet.open('Loadsheet');
  await tablet.fill({ Passengers: '123' });
  await tablet.restart();
  await tablet.open('Loadsheet');
  await expect(tablet.field('Passengers')).toHaveValue('123');
  await tablet.sees('Not synced');

  await tablet.goOnline();
  await tablet.synced();
  const other = await secondTablet();
  await other.open('Loadsheet');
  await expect(other.field('Passengers')).toHaveValue('123');
});

test('a start with nothing changed does not read the history again', async ({
  tablet,
  pilot,
  page,
  context,
}) => {
  const network = await context.newCDPSession(page);
  const listens = new Set<string>();
  let bytesRead = 0;
  network.on(
    'Network.requestWillBeSent',
    ({ requestId, request }) => request.url.includes('/Listen/') && listens.add(requestId),
  );
  network.on(
    'Network.dataReceived',
    ({ requestId, dataLength }) => listens.has(requestId) && (bytesRead += dataLength),
  );
  await network.send('Network.enable');
  await tablet.restart();

  await seedRecords(pilot.uid, 'logEntries', copiesOf(exampleRecords(pilot.uid).logEntries, 500));
  const cursor = async () =>
    (await storedOnDevice(tablet, 'records'))[`${pilot.uid}/cursor/logEntries/`] ?? '';
  await expect.poll(cursor).toMatch(/^(\S+) \1$/);
  const historyBytes = bytesRead;

  await tablet.restart();
  await seedRecords(pilot.uid, 'logEntries', [exampleRecords(pilot.uid).logEntries]);
  await tablet.open('Logbook');
  await tablet.sees('501 flights');
  expect(bytesRead - historyBytes).toBeLessThan(historyBytes / 20);
});

test.describe('two devices, one of them offline', () => {
  let other: Tablet;
  test.beforeEach(async ({ tablet, secondTablet }) => {
    await tablet.loadSample();
    other = await secondTablet();
    await other.sees('SIM214');
    await tablet.synced();
    await tablet.goOffline();
    await tablet.restart();
  });

  test('both scratchpad texts, both settings and both final sheets are kept, whatever the clock', async ({
    tablet,
    page,
  }) => {
    await page.clock.setFixedTime(Date.now() - 40 * 60_000);
    for (const [device, passengers] of [
      [tablet, '100'],
      [other, '120'],
    ] as const) {
      await device.open('Documents', 'Scratchpad');
      await device.fill({ 'Notes for this flight': `${passengers} on board` });
      await device.open('Loadsheet');
      await device.fill({ Passengers: passengers });
      await device.tap('Finalise');
    }
    await tablet.useUnit('lb');
    await other.open('Settings');
    await other.choose('IVAO');
    await other.synced();
    await tablet.goOnline();
    await tablet.synced();

    for (const device of [tablet, other]) {
      for (const choice of ['lb', 'IVAO']) await expect(device.role('radio', choice)).toBeChecked();
      await device.open('Documents');
      await expect(device.field('Notes for this flight')).toHaveValue('120 on board\n\n100 on board');
      await device.open('Loadsheet');
      await device.tap('Sheet and editions');
      await expect(device.role('radio', /^Final, edition 1/)).toHaveCount(2);
    }
  });

  test('a deleted flight is not brought back by an offline edit', async ({ tablet, pilot }) => {
    await tablet.open('Nav log');
    await stampWithFuel(tablet, 'MID', '6100');
    await other.tap('Delete flight', 'Delete');
    await other.synced();
    await tablet.goOnline();
    await tablet.restart();
    await tablet.sees('No flight loaded');
    await tablet.synced();
    expect(await storedRecords(pilot.uid, 'fixStamps')).toEqual([]);
  });

  test('two imports both land whole, and the devices agree on the current one', async ({ tablet, pilot }) => {
    await flyWithoutSimbrief(tablet, 'A388', { Callsign: 'SIM1' });
    await importReply(other, pilot, replyWith({ atc: { callsign: 'SIM2' } }));
    await other.synced();
    await tablet.goOnline();
    await tablet.restart();
    for (const device of [tablet, other]) {
      await expect(device.group('Flight planned')).toContainText('SIM1');
      await expect(device.group('Earlier flights')).toContainText('SIM2');
    }
  });
});

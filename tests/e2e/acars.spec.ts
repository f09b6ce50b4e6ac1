import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { requestsWith, sendByHoppie } from '../support/standIns';
import { sendTelex } from '../support/stories';

const packetsSent = async (logon: string) =>
  (await requestsWith(logon))
    .filter(({ form }) => form?.from === 'SIM214' && form.packet)
    .map(({ form }) => form!.packet);

test.beforeEach(async ({ tablet, page }) => {
  await page.clock.install();
  await tablet.restart();
  await tablet.loadSample();
  await tablet.synced();
});

test('acceptance 7: offline, a telex is queued, then failed after 3 retries', async ({
  tablet,
  page,
  pilot,
}) => {
  await tablet.goOffline();
  await sendTelex(tablet, 'egll', 'Request stand');
  for (const retry of [1, 2, 3]) {
    await tablet.sees(`Queued for retry ${retry} of 3`);
    await page.clock.fastForward(30_000);
  }
  await tablet.sees(/^Failed/);

  await tablet.goOnline();
  await tablet.tap('Send again');
  await tablet.sees(/^Sent$/);
  expect(await packetsSent(pilot.uid)).toEqual(['REQUEST STAND']);
});

test('the queue survives a restart, and only the device that composed a message sends it', async ({
  tablet,
  page,
  pilot,
  secondTablet,
}) => {
  await page.route('**/api/acarsSend', (route) => route.abort());
  await sendTelex(tablet, 'OPS', 'a&b=c {"x"} <i>');
  const other = await secondTablet();
  await other.page.clock.install();
  await other.restart();
  await other.open('ACARS', 'Outbox');
  await other.sees('Queued');
  await other.page.clock.runFor(35_000);
  expect(await packetsSent(pilot.uid)).toEqual([]);

  await page.unroute('**/api/acarsSend');
  await tablet.restart();
  await page.clock.fastForward(30_000);
  await other.sees(/^Sent$/);
  expect(await packetsSent(pilot.uid)).toEqual(['A&B=C ("X") <I>']);
});

test('a message over 220 characters is refused and kept', async ({ tablet }) => {
  await sendTelex(tablet, 'OPS', 'X'.repeat(221));
  await tablet.sees('A message is limited to 220 characters');
  await tablet.field('Message').press('Backspace');
  await tablet.sees('220 of 220 characters');
});

test('incoming messages arrive every 60 s, each once', async ({ tablet, page, pilot }) => {
  const polled = () =>
    page.waitForResponse(
      (response) => response.url().endsWith('acarsPoll') && response.request().method() === 'POST',
    );
  await Promise.all([polled(), tablet.open('ACARS')]);
  await sendByHoppie({
    logon: pilot.uid,
    from: 'DISPATCH',
    to: 'SIM214',
    type: 'telex',
    packet: 'SLOT 1245Z\nGATE {B/12}',
  });
  for (let poll = 0; poll < 2; poll++) await Promise.all([polled(), page.clock.fastForward(60_000)]);
  await tablet.tap(/^DISPATCH/);
  await expect(tablet.group('From DISPATCH')).toHaveText([/SLOT 1245Z\nGATE \{B\/12\}/]);
});

test('CPDLC: log on, request, and answer', async ({ tablet, page, pilot }) => {
  const awaitAnswer = async (text: string) =>
    expect(async () => {
      await page.clock.fastForward(60_000);
      await expect(tablet.text(text)).toBeVisible({ timeout: 3_000 });
    }).toPass();
  await tablet.open('ACARS');
  await tablet.choose('CPDLC request');
  await tablet.fill({ Recipient: 'EGTT' });
  await tablet.tap('Log on');
  await awaitAnswer('Logged on.');
  await sendTelex(tablet, 'EGTT', 'request FL390');
  await awaitAnswer('CLEARED FL390');
  await tablet.tap('WILCO');
  await expect(tablet.button('UNABLE')).toBeHidden();
  await expect
    .poll(() => packetsSent(pilot.uid))
    .toEqual(['/data2/1//Y/REQUEST LOGON', '/data2/2//Y/REQUEST FL390', '/data2/3/2/N/WILCO']);
});

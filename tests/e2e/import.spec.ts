import { expect } from '@playwright/test';
import { storedRecords } from '../support/backend';
import { replyWith } from '../support/examples';
import { test } from '../support/fixtures';
import { SERVICE_FAULTS, scriptReply } from '../support/standIns';
import { importReply, signUp } from '../support/stories';

test('acceptance 1: importing a plan shows the callsign, IATA codes and runways, at 0% progress', async ({
  blankTablet: tablet,
}) => {
  await signUp(tablet);
  await tablet.fill({ 'SimBrief username': 'some-pilot' });
  await tablet.tap('Go to Flight');
  await tablet.sees('No flight loaded');
  await tablet.tap('Import from SimBrief');
  await tablet.sees('SIM214', 'EGLL · RWY 27L', 'LIRF · RWY 16R', '02:07', '3 NOTAMs');
  await expect(tablet.role('banner')).toContainText(/LHR\s*FCO\s*0%/);
});

test('acceptance 2: Import without a username opens Settings with the field focused', async ({
  blankTablet: tablet,
}) => {
  await signUp(tablet);
  for (const isFirstVisit of [false, true, false]) {
    await (isFirstVisit ? tablet.restart() : tablet.open('Flight'));
    await tablet.tap('Import from SimBrief');
    await expect(tablet.field('SimBrief username')).toBeFocused();
  }
});

test('the whole desk is in view two taps from an empty app', async ({ tablet }) => {
  await tablet.tap('Import from SimBrief');
  await expect(tablet.group('FMS')).toBeInViewport({ ratio: 1 });
  await tablet.open('Loadsheet');
  for (const card of ['FMS', 'Load', 'Verdict', 'Weights', 'Envelope', 'Aircraft'])
    await expect(tablet.group(card)).toBeInViewport({ ratio: 1 });
});

test('a failed import names its cause and keeps the flight', async ({ tablet, pilot }) => {
  await tablet.loadSample();
  await tablet.synced();
  const before = await storedRecords(pilot.uid, 'flights');
  for (const [reply, message] of [
    [SERVICE_FAULTS['answers HTML'], 'Plan could not be read: it is cut short, or is not JSON.'],
    [SERVICE_FAULTS['cuts its reply short'], 'Plan could not be read: SimBrief cut its reply short.'],
    [SERVICE_FAULTS['sends too much'], 'Plan could not be read: SimBrief sent more than 10 MB.'],
    [SERVICE_FAULTS['answers 500'], 'SimBrief is not reachable: it answered with error 500.'],
    [SERVICE_FAULTS.hangs, 'SimBrief is not reachable: it did not answer in time.'],
    [
      { status: 400, body: '{"fetch":{"status":"Error: Unknown UserID"}}' },
      'SimBrief does not know that username',
    ],
  ] as const) {
    await scriptReply(`username=${pilot.uid}`, reply);
    await tablet.tap('Import from SimBrief');
    await tablet.sees(message, 'SIM214');
  }
  expect(await storedRecords(pilot.uid, 'flights')).toEqual(before);
});

test('importing over an active flight asks first, and the same trip keeps its notes and editions', async ({
  tablet,
}) => {
  await tablet.loadSample();
  await tablet.tap('Start flight', 'Open loadsheet', 'Finalise');
  await tablet.open('Documents', 'Scratchpad');
  await tablet.fill({ 'Notes for this flight': 'Stand 512' });
  await tablet.open('Flight');
  await tablet.tap('Import from SimBrief');
  await tablet.sees('It is active, has a final loadsheet and has notes.');
  await tablet.tap('Cancel');
  await tablet.sees('Flight active');

  await tablet.tap('Import from SimBrief', 'Replace flight');
  await tablet.sees('Flight planned');
  await tablet.open('Loadsheet');
  await tablet.sees('Preliminary, edition 2');
  await tablet.open('Documents');
  await expect(tablet.field('Notes for this flight')).toHaveValue('Stand 512');
  await tablet.synced();
});

test('a sparse, old plan of an unknown type imports, and says what it lacks', async ({ tablet, pilot }) => {
  const changes = {
    aircraft: { icaocode: 'B789', base_type: 'B789' },
    alternate: {},
    navlog: [],
    origin: { iata_code: {}, metar: '' },
  };
  await importReply(tablet, pilot, replyWith(changes, Date.now() - 3 * 86_400_000));
  await tablet.sees(
    'Plan generated 3 days ago',
    'This flight has no alternate.',
    'No report',
    'No CG data for this type',
  );
  await expect(tablet.role('banner')).toContainText('EGLL');
  await tablet.open('Nav log');
  await tablet.sees('Detailed Navlog');
  await tablet.open('Loadsheet');
  await tablet.tap('Finalise');
  await tablet.sees(/Final, edition 1.*balance not checked/);

  await tablet.open('Performance');
  await tablet.sees('No performance data for the B789');
  await tablet.tap('Aircraft profiles', /^Airbus A320neo A20N/, 'Use for this flight', 'Back', 'Back');
  await expect(tablet.button('Import weather')).toBeVisible();
});

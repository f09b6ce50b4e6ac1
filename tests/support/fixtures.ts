import { test as base, expect } from '@playwright/test';
import type { AddressInfo } from 'node:net';
import { LOCAL_WEB_FOLDER } from '../../scripts/lib/builds';
import { serveWebApp } from '../../scripts/lib/webServer';
import { createAccount, seedRecords, type Account } from './backend';
import { exampleRecords } from './examples';
import { Tablet } from './tablet';

/** An account past its first launch. Its uid is also its SimBrief username and Hoppie logon. */
export async function createPilot() {
  const account = await createAccount();
  const { uid, email } = account;
  await seedRecords(uid, 'users', [
    { ...exampleRecords(uid).users, email, simbriefUsername: uid, hoppieLogon: uid },
  ]);
  return account;
}

interface Fixtures {
  pilot: Account;
  /** Nobody has signed in on it yet. */
  blankTablet: Tablet;
  tablet: Tablet;
  secondTablet: () => Promise<Tablet>;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const server = await serveWebApp(LOCAL_WEB_FOLDER, '127.0.0.1', 0);
      await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  pilot: async ({}, use) => use(await createPilot()),
  blankTablet: async ({ page, appUrl }, use) => {
    const tablet = new Tablet(page, appUrl);
    await use(tablet);
    expect(tablet.errors).toEqual([]);
  },
  tablet: async ({ blankTablet, pilot }, use) => {
    await blankTablet.signIn(pilot);
    await blankTablet.sees('No flight loaded');
    await use(blankTablet);
  },
  secondTablet: async ({ browser, appUrl, pilot }, use) => {
    const context = await browser.newContext();
    await use(async () => {
      const tablet = new Tablet(await context.newPage(), appUrl);
      await tablet.signIn(pilot);
      await expect(tablet.role('tab', 'Flight')).toBeVisible();
      return tablet;
    });
    await context.close();
  },
});

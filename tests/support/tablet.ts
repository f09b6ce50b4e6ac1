import { EMULATOR_PORTS } from '@efb/shared/emulators';
import { expect, type Locator, type Page } from '@playwright/test';

const isBackend = ({ port }: URL) => Object.values(EMULATOR_PORTS).includes(Number(port));

/** One device running the app, worked as a pilot would work it. */
export class Tablet {
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
  }

  private shown(locator: Locator) {
    return locator.filter({ visible: true });
  }

  role(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name).last();
  }

  group(name: string) {
    return this.role('group', name);
  }

  readout(card: string, label: string) {
    return this.group(card).getByRole('group', { name: label, exact: true });
  }

  text(text: string | RegExp) {
    return this.shown(this.page.getByText(text)).first();
  }

  field(label: string) {
    return this.shown(
      this.page.locator(`:is(input, textarea):is([aria-label="${label}"], [aria-label^="${label} ("])`),
    );
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async fill(entries: Record<string, string>) {
    for (const [label, text] of Object.entries(entries)) await this.field(label).fill(text);
  }

  async choose(name: string | RegExp) {
    await this.role('radio', name).click();
  }

  async open(...tabs: string[]) {
    for (const name of tabs) {
      const isUnderMore =
        this.page.viewportSize()!.width < 720 && /^(ACARS|GSX|Documents|Logbook|Settings)$/.test(name);
      await this.role('tab', isUnderMore ? 'More' : name)
        .last()
        .click();
      if (isUnderMore) await this.tap(name);
    }
  }

  async sees(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }

  async signIn({ email, password }: { email: string; password: string }, button = 'Sign in') {
    if (!this.page.url().startsWith(this.url)) await this.page.goto(this.url);
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap(button);
  }

  async loadSample() {
    await this.tap('Try a sample flight');
    await expect(this.group('FMS')).toBeVisible();
  }

  async useUnit(unit: 'kg' | 'lb') {
    await this.open('Settings');
    await this.choose(unit);
  }

  async synced() {
    await expect(this.text(/^Synced$/)).toBeVisible({ timeout: 60_000 });
  }

  /** Cuts off the backend. The app's own files still load, as an installed app's would. */
  async goOffline(how: 'refused' | 'silent' = 'refused') {
    await this.page.context().route(isBackend, (route) => how === 'refused' && route.abort());
  }

  async goOnline() {
    await this.page.context().unroute(isBackend);
  }

  async restart() {
    await this.page.reload();
    await expect(this.role('tab', 'Flight')).toBeVisible();
  }
}

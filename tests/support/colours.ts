import type { Locator } from '@playwright/test';
import { expect } from '@playwright/test';
import { type Tone, LIGHT } from '../../projects/app/src/theme/tokens';

export function expectTone(locator: Locator, tone: Tone) {
  const channels = LIGHT[tone].match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  return expect(locator).toHaveCSS('color', `rgb(${channels.join(', ')})`);
}

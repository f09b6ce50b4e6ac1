import { BRIDGE_PORT, GSX_SERVICES } from '@efb/shared/gsxBridge';
import { expect } from '@playwright/test';
import { startStandInGsx } from '../../scripts/standIns/gsx';
import { PAIRING_CODE, startBridge } from '../support/bridge';
import { test } from '../support/fixtures';
import { connectBridge } from '../support/stories';
import { Tablet } from '../support/tablet';

async function expectAllDisabled(tablet: Tablet) {
  for (const name of Object.values(GSX_SERVICES)) await expect(tablet.button(name)).toBeDisabled();
}

test('acceptance 8: without a bridge, all buttons are disabled and the bridge message shows', async ({
  tablet,
}) => {
  await tablet.open('GSX');
  await tablet.sees('Bridge not reachable');
  await expectAllDisabled(tablet);
});

test('the real bridge: found, paired, six services, a question, a GSX restart, and stopped mid-use', async ({
  tablet,
}) => {
  let gsx = await startStandInGsx(0);
  const bridge = await startBridge(gsx.port, BRIDGE_PORT);
  try {
    await tablet.open('GSX');
    await tablet.tap('Find the bridge');
    await expect(tablet.field('Bridge address')).toHaveValue(bridge.address);
    await connectBridge(tablet, bridge.address, 'WRONG-CODE');
    await tablet.sees('Wrong pairing code');
    await expectAllDisabled(tablet);

    await connectBridge(tablet, ` http://${bridge.address}/ `, PAIRING_CODE.toLowerCase());
    for (const name of Object.values(GSX_SERVICES)) {
      await tablet.tap(name);
      if (name === 'Pushback') await tablet.tap('Nose right');
      await expect(tablet.group(name)).toContainText('performing');
    }
    expect(gsx.commands.map(({ args }) => args?.service ?? args?.index)).toEqual([
      'Refueling',
      'Catering',
      'Boarding',
      'Deboarding',
      'Departure',
      1,
      'OperateJetways',
    ]);

    await gsx.stop();
    await tablet.sees('GSX is not running');
    await expectAllDisabled(tablet);
    gsx = await startStandInGsx(gsx.port);
    await expect(tablet.button('Refuel')).toBeEnabled();

    await bridge.stop();
    await tablet.sees('Bridge not reachable');
    await expectAllDisabled(tablet);
    await tablet.open('Settings');
    await tablet.sees(bridge.address);
  } finally {
    await Promise.all([bridge.stop(), gsx.stop()]);
  }
});

import { parseArgs } from 'node:util';
import { GSX_PORT } from '@efb/shared/gsxBridge';
import { ownAddresses } from '../projects/bridge/src/ownAddresses';
import { buildFunction, buildLocalWeb, LOCAL_WEB_FOLDER } from './lib/builds';
import { runScript } from './lib/cli';
import { requireFreePorts, requireJava, startEmulators } from './lib/emulators';
import { serveWebApp } from './lib/webServer';
import { startStandInGsx } from './standIns/gsx';
import { STAND_IN_PORT, startStandIns } from './standIns/server';

const WEB_PORT = 8081;

runScript(async () => {
  const { values } = parseArgs({ options: { 'stand-ins': { type: 'boolean' }, lan: { type: 'boolean' } } });
  const host = values.lan ? '0.0.0.0' : '127.0.0.1';
  requireJava();
  await requireFreePorts(host, values['stand-ins'] ? [WEB_PORT, STAND_IN_PORT, GSX_PORT] : [WEB_PORT]);
  await Promise.all([buildLocalWeb(), buildFunction()]);

  const standIns = values['stand-ins'] ? await startStandIns(STAND_IN_PORT) : undefined;
  if (standIns) await startStandInGsx(GSX_PORT);
  await serveWebApp(LOCAL_WEB_FOLDER, host, WEB_PORT);

  console.log('Starting the emulators…');
  const emulators = startEmulators({
    host,
    functionSettings: standIns?.functionSettings,
    dataFolder: '.data/emulators',
  });
  await emulators.ready;
  for (const address of ownAddresses(host))
    console.log(`Flight Sim Pilot Tool is at http://${address}:${WEB_PORT}`);
  if (standIns)
    console.log('Outside services are stand-ins: any SimBrief username and Hoppie logon will do.');
  console.log('Press Ctrl-C to save and stop.');
  await emulators.exited;
  console.log('Stopped.');
  process.exit();
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildFunction } from './lib/builds';
import { runScript } from './lib/cli';
import { requireFreePorts, requireJava, startEmulators } from './lib/emulators';
import { STAND_IN_PORT, startStandIns } from './standIns/server';

/** Runs a shell command beside empty emulators whose function calls only the stand-ins. */
runScript(async () => {
  const host = '127.0.0.1';
  requireJava();
  await requireFreePorts(host, [STAND_IN_PORT]);
  await buildFunction();
  const { functionSettings } = await startStandIns(STAND_IN_PORT);
  const emulators = startEmulators({
    host,
    functionSettings: { ...functionSettings, OUTSIDE_TIMEOUT_MS: '5000' },
  });
  await emulators.ready;
  const [status] = await once(
    spawn(process.argv.slice(2).join(' '), { shell: true, stdio: 'inherit' }),
    'exit',
  );
  await emulators.stop();
  process.exit(status ?? 1);
});

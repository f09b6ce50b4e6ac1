import { TRAFFIC_REFRESH_MS } from '@efb/shared/domain/traffic/picture';
import { EMULATOR_PORTS } from '@efb/shared/emulators';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startStandIns } from '../../scripts/standIns/server';
import { post } from '../support/backend';
import { requestsWith, scriptReply, SERVICE_FAULTS } from '../support/standIns';

/** Function instances with stand-ins and a project of their own, so that their caches touch no other test. */
async function ownBackend(instanceCount: number, onFinished: (stop: () => void) => void) {
  const standIns = await startStandIns(0);
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const env = {
    ...process.env,
    ...standIns.functionSettings,
    OUTSIDE_TIMEOUT_MS: '3000',
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.auth}`,
  };
  const instances = Array.from({ length: instanceCount }, () =>
    spawn(process.execPath, ['--import', 'tsx', 'tests/support/serverProcess.ts'], { env }),
  );
  onFinished(() => [standIns.stop(), instances.forEach((instance) => instance.kill())]);
  const ports = await Promise.all(
    instances.map(async ({ stdout }) => parseInt(String(await once(stdout, 'data')))),
  );

  await fetch(
    `http://${env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId: 'pilot' }),
    },
  );
  // The Auth emulator's tokens are unsigned.
  const nowS = Math.ceil(Date.now() / 1000);
  const claims = {
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    sub: 'pilot',
    iat: nowS,
    auth_time: nowS,
    exp: nowS + 3_600,
  };
  const token = `${[{ alg: 'none', typ: 'JWT' }, claims].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
  return {
    standInUrl: standIns.url,
    ask: (route: string, request: object, instance = 0) =>
      post(route, token, request, `http://127.0.0.1:${ports[instance]}`),
  };
}

test('fifty callers on two processes cause one download per network per 15 s', async ({ onTestFinished }) => {
  const { ask, standInUrl } = await ownBackend(2, onTestFinished);
  for (const downloads of [1, 2]) {
    if (downloads > 1) await sleep(TRAFFIC_REFRESH_MS);
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        ask('traffic', { network: index < 25 ? 'vatsim' : 'ivao' }, index % 2),
      ),
    );
    await ask('weather', { icaos: ['EGLL'], network: 'both' });
    expect(new Set(replies.map(({ body }) => body.aircraft?.length ?? body.message))).toEqual(
      new Set([30, 20]),
    );
    for (const path of ['/vatsim', '/ivao'])
      expect(await requestsWith(path, standInUrl)).toHaveLength(downloads);
  }
});

test.concurrent.for([
  ['hangs', 'did not answer in time'],
  ['answers 500', 'answered with error 500'],
  ['answers HTML', 'could not be read'],
  ['cuts its reply short', 'cut its reply short'],
  ['sends too much', 'sent more than 10 MB'],
])(
  'each service that %s is named, and works again afterwards',
  async ([fault, cause], { onTestFinished }) => {
    const { ask, standInUrl } = await ownBackend(1, onTestFinished);
    const hoppie = { hoppieLogon: 'secret-logon', station: 'SIM1' };
    const callAll = async () => {
      const replies = await Promise.all([
        ask('simbriefPlan', { username: 'pilot' }),
        ask('traffic', { network: 'vatsim' }),
        ask('traffic', { network: 'ivao' }),
        ask('acarsSend', { ...hoppie, id: 'one', type: 'telex', peer: 'OPS', text: 'HELLO' }),
        ask('acarsPoll', { ...hoppie, mode: 'peek' }),
        ask('weather', { icaos: ['EGLL'], network: 'vatsim' }),
      ]);
      return replies.flatMap(({ body }) => body.problems?.sort() ?? body.message ?? []);
    };

    await scriptReply('/', SERVICE_FAULTS[fault], standInUrl);
    const services = [
      '(SimBrief|Plan)',
      'VATSIM',
      'IVAO',
      'Hoppie',
      'Hoppie',
      'ATIS: VATSIM',
      'EGLL METAR: VATSIM',
      'TAF: IVAO',
    ];
    expect(await callAll()).toEqual(
      services.map((service) => expect.stringMatching(`${service} .*${cause}`)),
    );

    await scriptReply('/', {}, standInUrl);
    await sleep(TRAFFIC_REFRESH_MS);
    expect(await callAll()).toEqual([]);
  },
);

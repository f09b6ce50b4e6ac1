import { readHoppiePackets } from '@efb/shared/domain/acars/hoppieFormat';
import { refuse } from '@efb/shared/domain/outcome';
import { ivaoFeedSchema, vatsimFeedSchema } from '@efb/shared/domain/traffic/feeds';
import { stationOf } from '@efb/shared/domain/weather/reports';
import { GSX_SERVICES } from '@efb/shared/gsxBridge';
import { expect, test } from 'vitest';
import { applyFrame, GSX_DOWN, readFrame, stateOf } from '../../projects/bridge/src/gsxFrames';
import { createAccount, post } from '../support/backend';
import { valueOf } from '../support/examples';
import { sampleJson, samplePaths } from '../support/samples';
import { scriptReply } from '../support/standIns';

test.each([...samplePaths('vatsim', /^vatsim-data/), ...samplePaths('ivao', /^whazzup/)])(
  '%s is read, trimmed to a quarter, without names or ids',
  (path) => {
    const raw = sampleJson(path);
    const { aircraft, controllers, broadcasts } = (raw.clients ? ivaoFeedSchema : vatsimFeedSchema).parse(
      raw,
    );
    expect(aircraft).toHaveLength(
      (raw.pilots ?? raw.clients.pilots.filter(({ lastTrack }) => lastTrack)).length,
    );
    expect(controllers.length > 0).toBe((raw.controllers ?? raw.clients.atcs).length > 0);
    expect(broadcasts.length > 0 || path.includes('excerpt')).toBe(true);
    expect(controllers.filter(({ frequencyMhz }) => frequencyMhz > 199)).toEqual([]);
    const reply = JSON.stringify({ aircraft, controllers });
    console.log(path, `${((100 * reply.length) / JSON.stringify(raw).length).toFixed(1)}%`);
    expect(reply.length).toBeLessThanOrEqual(JSON.stringify(raw).length / 4);
    expect(reply).not.toMatch(/"(cid|name|userId)"/);
  },
);

test('VATSIM’s transceiver list is not taken for its traffic feed', () => {
  expect(vatsimFeedSchema.safeParse(sampleJson('vatsim/transceivers-data-2021-03-20.json')).success).toBe(
    false,
  );
});

test('each report in VATSIM’s METAR replies reaches the pilot through the function', async () => {
  const { token } = await createAccount();
  const lines = sampleJson('vatsim/metar-replies.json').flatMap(({ body }) =>
    body
      .split('\n')
      .filter(stationOf)
      .map((line) => ({ line, body })),
  );
  expect(lines.length).toBeGreaterThan(2);
  for (const { line, body } of lines) {
    await scriptReply(`/metar/${stationOf(line)}`, { body });
    expect(
      (await post('weather', token, { icaos: [stationOf(line)], network: 'vatsim' })).body.reports[0].raw,
    ).toBe(line);
  }
});

test.each(sampleJson('hoppie/replies.json'))('Hoppie’s reply %# is read whole', ({ request, body }) => {
  const reply = readHoppiePackets(body);
  if (body.startsWith('error')) return expect(reply).toEqual(refuse(`Hoppie refused: ${body.slice(7, -1)}.`));
  const rebuilt = valueOf(reply).map(
    ({ hoppieId, from, type, packet }) => `{${[hoppieId, from, type].join(' ').trim()} {${packet}}}`,
  );
  expect(['ok', ...rebuilt].join(' ')).toBe(request === 'ping' ? 'ok' : body.trim());
});

test('every GSX frame is read', () => {
  const session = sampleJson('gsx/session.json').flatMap(({ dir, msg }) => (dir === 'S' ? [msg] : []));
  const captures = ['hello', 'snapshot', 'result-error'].map((name) => sampleJson(`gsx/${name}.json`));
  const values = {
    services: sampleJson('gsx/services.json'),
    menu: sampleJson('gsx/menu.json'),
    menuShown: true,
  };
  const patches = Object.entries(values).map(([key, value]) => ({ type: 'patch', path: `/${key}`, value }));
  const stateAfter = (frames: object[]) =>
    stateOf(frames.map((frame) => valueOf(readFrame(JSON.stringify(frame)))).reduce(applyFrame, GSX_DOWN));

  expect(stateAfter(session).services.length).toBeGreaterThan(0);
  const { services, question } = stateAfter([...captures, ...patches]);
  expect(services.map(({ id }) => id).sort()).toEqual(Object.keys(GSX_SERVICES).sort());
  expect(question?.options.map(({ label }) => label)).toEqual(values.menu.entries);
});

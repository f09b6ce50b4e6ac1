import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { samplePlanReply } from '@efb/shared/domain/simbrief/samplePlan';
import express, { type Response, type Router } from 'express';
import { standInHoppie } from './hoppie';
import { standInIvaoFeed, standInVatsimFeed } from './networks';
import { STAND_IN_AIRPORTS, standInMetar, standInTaf } from './weather';

export const STAND_IN_PORT = 9410;

const PATHS = {
  SIMBRIEF_URL: '/simbrief',
  VATSIM_METAR_URL: '/metar',
  VATSIM_FEED_URL: '/vatsim',
  IVAO_FEED_URL: '/ivao',
  IVAO_TAF_URL: '/taf',
  HOPPIE_URL: '/hoppie',
};

/** A reply to give, in place of the usual one, to requests whose URL or form contains `match`. */
interface Scripted {
  match: string;
  status?: number;
  body?: string;
  fault?: 'hang' | 'cut' | 'flood';
}

function replyAsScripted({ status = 200, body = '', fault }: Scripted, response: Response): void {
  if (fault === 'cut')
    response.writeHead(200, { 'content-length': 10_000 }).write('{"fetch":', () => response.destroy());
  else if (fault === 'flood') response.send(Buffer.alloc(11 * 1024 * 1024, ' '));
  else if (fault !== 'hang') response.status(status).send(body);
}

/** Lets a test script replies with PUT /control, and read the requests so far with GET /control. */
function testControls(): Router {
  const scripts = new Map<string, Scripted>();
  const requests: { url: string; form?: unknown }[] = [];
  return express
    .Router()
    .get('/control', (_request, response) => response.json(requests))
    .put('/control', express.json({ limit: '20mb' }), (request, response) => {
      const script = request.body as Scripted;
      if (Object.keys(script).length > 1) scripts.set(script.match, script);
      else scripts.delete(script.match);
      response.end();
    })
    .use(express.urlencoded(), (request, response, next) => {
      const seen = { url: request.url, form: request.body as unknown };
      requests.push(seen);
      const script = [...scripts.values()].find(({ match }) => JSON.stringify(seen).includes(match));
      if (script) replyAsScripted(script, response);
      else next();
    });
}

/** SimBrief, VATSIM, IVAO and Hoppie on loopback, with the settings that point the function at them. */
export async function startStandIns(
  port: number,
): Promise<{ url: string; functionSettings: Record<string, string>; stop: () => void }> {
  const hoppie = standInHoppie();
  const server = express()
    .use(testControls())
    .get(PATHS.SIMBRIEF_URL, (_request, response) => response.type('json').send(samplePlanReply(Date.now())))
    .get(`${PATHS.VATSIM_METAR_URL}/:icao`, (request, response) =>
      response.type('text').send(standInMetar(request.params.icao)),
    )
    .get(PATHS.VATSIM_FEED_URL, (_request, response) => response.json(standInVatsimFeed()))
    .get(PATHS.IVAO_FEED_URL, (_request, response) => response.json(standInIvaoFeed()))
    .get(PATHS.IVAO_TAF_URL, (_request, response) =>
      response.json(STAND_IN_AIRPORTS.map((airportIcao) => ({ airportIcao, taf: standInTaf(airportIcao) }))),
    )
    .post(PATHS.HOPPIE_URL, (request, response) => response.type('text').send(hoppie(request.body)))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    functionSettings: Object.fromEntries(
      Object.entries(PATHS).map(([setting, path]) => [setting, url + path]),
    ),
    stop: () => server.close().closeAllConnections(),
  };
}

import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Outcome } from '@efb/shared/domain/outcome';
import { BRIDGE_NAME, menuRequestSchema, PAIRING_HEADER } from '@efb/shared/gsxBridge';
import { GroundServices } from './groundServices';
import type { GsxLink } from './gsxLink';

const MAX_BODY_BYTES = 4_096;

/** Any page may call, because the pairing code is what grants access. */
const HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': `content-type, ${PAIRING_HEADER}`,
  'access-control-allow-private-network': 'true',
  'access-control-max-age': '600',
  'cache-control': 'no-store',
  'content-type': 'application/json',
};

type Reply = [status: number, body: object];

export function createBridgeServer(link: GsxLink, pairingCode: string): Server {
  const services = new GroundServices(link);
  const stateAfter = (order: Outcome<void>): Reply =>
    order.ok ? [200, link.state] : [409, { message: order.message }];

  async function answerMenu(request: IncomingMessage): Promise<Reply> {
    if (!(Number(request.headers['content-length']) <= MAX_BODY_BYTES))
      return [413, { message: `Send at most ${MAX_BODY_BYTES} bytes, with their length.` }];
    const order = menuRequestSchema.safeParse(await json(request).catch(() => undefined));
    return order.success
      ? stateAfter(await services.workMenu(order.data))
      : [400, { message: 'That is not a menu request.' }];
  }

  async function answer(request: IncomingMessage): Promise<Reply> {
    const route = `${request.method} ${request.url}`;
    if (request.method === 'OPTIONS') return [200, {}];
    if (route === 'GET /ping') return [200, { name: BRIDGE_NAME, gsxRunning: link.state.gsxRunning }];
    if (request.headers[PAIRING_HEADER] !== pairingCode)
      return [401, { message: 'Wrong pairing code. Type the one that the bridge shows.' }];
    if (route === 'GET /state') return [200, link.state];
    if (route === 'POST /menu') return answerMenu(request);
    const service = /^POST \/services\/(\w+)$/.exec(route)?.[1];
    return service
      ? stateAfter(await services.trigger(service))
      : [404, { message: 'There is no such route.' }];
  }

  return createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, HEADERS).end(JSON.stringify(body));
  });
}

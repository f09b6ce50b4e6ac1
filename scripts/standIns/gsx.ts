import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { GSX_SERVICES } from '@efb/shared/gsxBridge';
import { WebSocketServer } from 'ws';

const SERVICE_TAKES_MS = 20_000;
const PUSHBACK_MENU = {
  title: 'Select pushback direction',
  entries: ['Nose left', 'Nose right'],
  disabled: [false, false],
};
const MAIN_MENU = { title: 'Activate services', entries: ['Reset all services'], disabled: [false] };

interface Command {
  type: string;
  id?: string;
  verb?: string;
  args?: { service?: string; index?: number };
}

/** GSX's WebSocket API on loopback. Pushback asks a question; the other services just run. */
export async function startStandInGsx(
  port: number,
): Promise<{ port: number; commands: Command[]; stop: () => Promise<unknown> }> {
  const server = new WebSocketServer({ host: '127.0.0.1', port });
  const commands: Command[] = [];
  const states = new Map<string, string>();
  let menu: typeof MAIN_MENU | undefined;

  const broadcast = (frame: object): void =>
    server.clients.forEach((client) => client.send(JSON.stringify({ v: 1, ...frame })));
  const snapshot = (): object => ({
    services: Object.keys(GSX_SERVICES).map((id) => ({
      id,
      state: states.get(id) ?? 'available',
      canTrigger: !states.has(id),
    })),
    menu: menu ?? null,
    menuShown: menu !== undefined,
  });
  const publish = (): void =>
    Object.entries(snapshot()).forEach(([key, value]) =>
      broadcast({ type: 'patch', path: `/${key}`, value }),
    );

  function perform(service: string): void {
    states.set(service, 'performing');
    setTimeout(() => {
      states.set(service, 'completed');
      publish();
    }, SERVICE_TAKES_MS).unref();
  }

  function obey({ verb, args }: Command): void {
    if (verb === 'menu.pick' && menu === PUSHBACK_MENU) perform('Departure');
    if (verb === 'menu.pick' && menu === MAIN_MENU) states.clear();
    menu = verb === 'menu.open' ? MAIN_MENU : undefined;
    if (args?.service === 'Departure') menu = PUSHBACK_MENU;
    else if (args?.service) perform(args.service);
  }

  server.on('connection', (socket) => {
    socket.send(JSON.stringify({ v: 1, type: 'hello', protocol: 1, gsxRunning: true, authRequired: false }));
    socket.on('message', (data) => {
      const command = JSON.parse(String(data)) as Command;
      broadcast({ type: 'result', id: command.id, ok: true });
      if (command.type === 'subscribe') return broadcast({ type: 'snapshot', ...snapshot() });
      commands.push(command);
      obey(command);
      publish();
    });
  });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    commands,
    stop() {
      broadcast({ type: 'event', topic: 'engine', gsxRunning: false, restarting: true });
      server.clients.forEach((client) => client.close());
      return new Promise((closed) => server.close(closed));
    },
  };
}

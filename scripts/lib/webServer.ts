import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

export async function serveWebApp(folder: string, host: string, port: number): Promise<Server> {
  // `dev` reads the folder on each request, so a rebuild shows on reload.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true })).listen(port, host);
  await once(server, 'listening');
  return server;
}

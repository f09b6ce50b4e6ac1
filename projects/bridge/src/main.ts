import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { BRIDGE_PORT, GSX_PORT, tidyPairingCode } from '@efb/shared/gsxBridge';
import { GsxLink } from './gsxLink';
import { createBridgeServer } from './httpServer';
import { ownAddresses } from './ownAddresses';
import { PAIRING_CODE_CHARS, savedPairingCode } from './pairingCode';

function stop(error: NodeJS.ErrnoException): never {
  console.error(
    error.code === 'EADDRINUSE'
      ? 'That port is in use. Close the other bridge, or pass --port.'
      : error.message,
  );
  process.exit(1);
}

function start(): void {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(BRIDGE_PORT) },
      'gsx-port': { type: 'string', default: String(GSX_PORT) },
      code: { type: 'string' },
    },
  });
  const code = tidyPairingCode(values.code ?? savedPairingCode());
  if (code.length < PAIRING_CODE_CHARS)
    throw new Error(`A pairing code needs ${PAIRING_CODE_CHARS} letters or digits.`);

  const host = values.lan ? '0.0.0.0' : '127.0.0.1';
  const server = createBridgeServer(new GsxLink(`ws://127.0.0.1:${Number(values['gsx-port'])}/`), code);
  server.on('error', stop).listen(Number(values.port), host, () => {
    const { port } = server.address() as AddressInfo;
    for (const address of ownAddresses(host)) console.log(`Bridge address: ${address}:${port}`);
    console.log(`Pairing code:   ${code.slice(0, 4)}-${code.slice(4)}`);
    if (!values.lan) console.log('Only this PC can connect. Add --lan for a tablet on your network.');
  });
}

try {
  start();
} catch (error) {
  stop(error as Error);
}

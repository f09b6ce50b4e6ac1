import { networkInterfaces } from 'node:os';

/** The addresses at which a server listening on `host` can be reached. */
export function ownAddresses(host: string): string[] {
  if (host !== '0.0.0.0') return [host];
  return Object.values(networkInterfaces()).flatMap((addresses = []) =>
    addresses.filter(({ family }) => family === 'IPv4').map(({ address }) => address),
  );
}

import { randomInt } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { BRIDGE_NAME } from '@efb/shared/gsxBridge';

export const PAIRING_CODE_CHARS = 8;
/** Without the look-alikes 0, O, 1 and I. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Made once and kept, so that a tablet stays paired across restarts. */
export function savedPairingCode(): string {
  const path = join(homedir(), `.${BRIDGE_NAME}`);
  if (!existsSync(path)) {
    const code = Array.from({ length: PAIRING_CODE_CHARS }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
      '',
    );
    writeFileSync(path, code, { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

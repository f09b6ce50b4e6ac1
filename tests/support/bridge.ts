import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const PAIRING_CODE = 'TEST-CODE';

/** The real bridge, as a process of its own on loopback. */
export async function startBridge(
  gsxPort: number,
  port = 0,
  program = ['--import', 'tsx', 'projects/bridge/src/main.ts'],
  cwd?: string,
) {
  const options = ['--port', String(port), '--gsx-port', String(gsxPort), '--code', PAIRING_CODE];
  const child = spawn(process.execPath, [...program, ...options], {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await once(createInterface(child.stdout), 'line');
  return { address: /127\.0\.0\.1:\d+/.exec(line)![0], stop: () => (child.kill(), exited) };
}

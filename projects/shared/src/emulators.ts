/** Firebase never lets a "demo-" project reach a real service. */
export const EMULATOR_PROJECT = 'demo-efb';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function emulatorApiUrl(host: string): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT}/us-central1/api`;
}

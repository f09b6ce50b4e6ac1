import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a page served over plain HTTP on the local network lacks. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(12)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

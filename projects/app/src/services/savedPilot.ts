import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../lib/newId';

export interface Pilot {
  uid: string;
  email: string;
}

/** Kept apart from Auth's own session, which can take a minute to open when the server never answers. */
export async function readSavedPilot(): Promise<Pilot | undefined> {
  const [uid, email] = await Promise.all([
    AsyncStorage.getItem('pilotUid'),
    AsyncStorage.getItem('pilotEmail'),
  ]);
  return uid && email ? { uid, email } : undefined;
}

export function savePilot({ uid, email }: Pilot): Promise<void> {
  return AsyncStorage.multiSet([
    ['pilotUid', uid],
    ['pilotEmail', email],
  ]);
}

export function forgetPilot(): Promise<void> {
  return AsyncStorage.multiRemove(['pilotUid', 'pilotEmail']);
}

export async function readDeviceId(): Promise<string> {
  const saved = await AsyncStorage.getItem('deviceId');
  if (saved) return saved;
  const deviceId = newId();
  await AsyncStorage.setItem('deviceId', deviceId);
  return deviceId;
}

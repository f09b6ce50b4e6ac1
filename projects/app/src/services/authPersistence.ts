import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

// Only Firebase's React Native build has this function, and its types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: typeof AsyncStorage,
  ): import('firebase/auth').Persistence;
}

export const authPersistence = getReactNativePersistence(AsyncStorage);

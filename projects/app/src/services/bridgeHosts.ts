import { neighboursOf } from '@efb/shared/gsxBridge';
import { getIpAddressAsync } from 'expo-network';

export async function bridgeHosts(): Promise<string[]> {
  return getIpAddressAsync().then(neighboursOf, () => []);
}

import type { ReactNode } from 'react';

/** react-native-maps has no web side, and a web build never has a map key. */
export function GoogleMap(): ReactNode {
  return null;
}

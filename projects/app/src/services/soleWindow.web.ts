const channel = new BroadcastChannel('flight-bag');

/** Two tabs would overwrite each other's unsent changes in storage, so the newest one takes over. */
export function claimSoleWindow(onLost: () => void): void {
  channel.onmessage = onLost;
  channel.postMessage('opened');
}

/** A native app has one window. */
export function claimSoleWindow(_onLost: () => void): void {}

import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Runs `task` now and then every `everyMs`, never two at once. It pauses in the background, and runs on return. */
export function usePolling(task: (() => Promise<unknown>) | undefined, everyMs: number): void {
  const inBackground = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  useEffect(() => {
    if (!task || inBackground) return undefined;
    let running: Promise<unknown> | undefined;
    const poll = (): void => {
      running ??= task().finally(() => (running = undefined));
    };
    poll();
    const timer = setInterval(poll, everyMs);
    return () => clearInterval(timer);
  }, [task, everyMs, inBackground]);
}

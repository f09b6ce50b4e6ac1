import { useEffect, useState } from 'react';

/** The time, read again this often and whenever a hidden screen is shown. */
export function useNowMs(everyMs = 30_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    // Skipped when fresh, which saves a second render on opening.
    const tick = (): void =>
      setNowMs((before) => (Math.abs(Date.now() - before) < 1_000 ? before : Date.now()));
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs;
}

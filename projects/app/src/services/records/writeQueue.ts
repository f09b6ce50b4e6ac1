import type { KeyValue } from './keyValue';

export type Later = (task: () => void, delayMs: number) => void;

const RETRY_AFTER_MS = 3_000;

/** Writes to storage in order. What storage refuses stays queued, and goes with the next write. */
export class WriteQueue {
  private readonly queued = new Map<string, { value?: string }>();
  private writing: Promise<void> = Promise.resolve();
  private retryDue = false;
  private closed = false;

  constructor(
    private readonly storage: KeyValue,
    private readonly later: Later,
    private readonly onResult: (failed: boolean) => void,
  ) {}

  /** Changes queued in the same turn of the event loop are stored whole or not at all. */
  set(key: string, value: string | undefined): void {
    this.queued.delete(key);
    this.queued.set(key, { value });
  }

  flush(): Promise<void> {
    return (this.writing = this.writing.then(() => this.writeQueued()));
  }

  async close(): Promise<void> {
    await this.flush();
    this.closed = true;
  }

  private async writeQueued(): Promise<void> {
    const batch = [...this.queued];
    if (batch.length === 0 || this.closed) return;
    try {
      await this.storage.write(batch.map(([key, { value }]) => [key, value]));
    } catch {
      this.retryLater();
      return this.onResult(true);
    }
    for (const [key, change] of batch) if (this.queued.get(key) === change) this.queued.delete(key);
    this.onResult(false);
  }

  private retryLater(): void {
    if (this.retryDue) return;
    this.retryDue = true;
    this.later(() => {
      this.retryDue = false;
      void this.flush();
    }, RETRY_AFTER_MS);
  }
}

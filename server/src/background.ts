import type { Logger } from 'pino';

/** Work that outlives a request. A failure is logged, and shutdown waits for what is running. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Logger) {}

  run(purpose: string, work: () => Promise<unknown>): void {
    const task = work()
      .catch((error: unknown) => this.log.error({ err: error }, `failed to ${purpose}`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  every(intervalMs: number, purpose: string, work: () => Promise<unknown>): void {
    this.timers.push(setInterval(() => this.run(purpose, work), intervalMs).unref());
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await this.idle();
  }
}

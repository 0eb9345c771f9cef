type Job = () => Promise<void>;

/** Runs one job at a time. What the user waits for goes ahead of all that has not begun. */
export class WorkQueue {
  private readonly waiting: Record<'urgent' | 'normal', Job[]> = { urgent: [], normal: [] };
  private isRunning = false;
  private holds = 0;

  add<Result>(work: () => Promise<Result>, priority: 'urgent' | 'normal' = 'normal'): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting[priority].push(() => Promise.resolve().then(work).then(resolve, reject));
      void this.run();
    });
  }

  /** Only urgent jobs begin until `work` has ended, so it must wait for no other. */
  async holdDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    this.holds++;
    try {
      return await work();
    } finally {
      this.holds--;
      void this.run();
    }
  }

  private async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (let job = this.next(); job; job = this.next()) await job();
    this.isRunning = false;
  }

  private next(): Job | undefined {
    return this.waiting.urgent.shift() ?? (this.holds === 0 ? this.waiting.normal.shift() : undefined);
  }
}

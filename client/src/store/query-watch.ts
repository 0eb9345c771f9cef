import type { TableName } from '@rollbook/core/tables/tables';
import type { ClubStore } from './club-store';
import type { Reader } from './reader';

/** Which commits make a result out of date. */
export type Watched = 'nothing' | 'rows' | 'everything' | readonly TableName[];
export type Outcome<Result> = { result: Result } | { error: unknown };

/** Some results depend on the time of day, which no commit announces. */
const FRESH_MS = 60_000;

/** Keeps one query's result up to date. It notes commits even while it watches nothing, to catch up only if it must. */
export class QueryWatch<Result> {
  readonly stop: () => void;
  private watched: Watched = 'nothing';
  private lastRead?: { at: number; hasCommits: boolean; changed: Set<TableName> };
  private isReading = false;
  private isStopped = false;

  constructor(
    private readonly store: ClubStore,
    private readonly query: (db: Reader) => Promise<Result>,
    private readonly report: (outcome: Outcome<Result>) => void,
  ) {
    const unsubscribe = store.subscribe(({ tables }) => {
      if (!this.lastRead) return;
      this.lastRead.hasCommits = true;
      for (const table of tables) this.lastRead.changed.add(table);
      if (this.isOutdated()) void this.refresh();
    });
    this.stop = (): void => {
      this.isStopped = true;
      unsubscribe();
    };
  }

  /** Reads, unless the last result still holds, and again after each commit that changes what is `watched`. */
  watch(watched: Watched): void {
    this.watched = watched;
    const isFresh = !!this.lastRead && Math.abs(this.store.context.clock.now() - this.lastRead.at) < FRESH_MS;
    if (!isFresh || this.isOutdated()) void this.refresh();
  }

  pause(): void {
    this.watched = 'nothing';
  }

  private isOutdated(): boolean {
    const { watched, lastRead } = this;
    if (!lastRead || watched === 'nothing') return false;
    if (watched === 'everything') return lastRead.hasCommits;
    return watched === 'rows' ? lastRead.changed.size > 0 : watched.some((table) => lastRead.changed.has(table));
  }

  /** Commits that land during a read share one more, so a long download cannot pile up reads. */
  private async refresh(): Promise<void> {
    if (this.isReading) return;
    this.isReading = true;
    do {
      const outcome = await this.store.read((db) => this.readUnlessStopped(db)).catch((error: unknown) => ({ error }));
      if (!outcome || this.isStopped) return;
      this.report(outcome);
    } while (this.isOutdated());
    this.isReading = false;
  }

  /** A screen that has closed gives up its turn in the store's queue. */
  private async readUnlessStopped(db: Reader): Promise<Outcome<Result> | undefined> {
    if (this.isStopped) return undefined;
    this.lastRead = { at: db.context.clock.now(), hasCommits: false, changed: new Set() };
    return { result: await this.query(db) };
  }
}

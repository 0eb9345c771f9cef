import type { TableName } from '@rollbook/core/tables/tables';
import type { SqlDatabase } from '../ports';
import { USUAL_CACHE } from './cache';
import { DeviceFull, isOutOfRoom } from './device-full';
import { Editor } from './editor';
import { migrate } from './migrations';
import { ReadAgain } from './read-again';
import { Reader, type StoreContext } from './reader';
import type { Transaction } from './transaction';
import { reverse, type Undo } from './undo';
import { WorkQueue } from './work-queue';

export interface Commit {
  /** `user` for an action, whose rows now wait to be sent; `device` for syncing and housekeeping. */
  by: 'user' | 'device';
  tables: ReadonlySet<TableName>;
}

/** One club on one device. All work goes through one queue, so nothing sees or joins another's transaction. */
export class ClubStore {
  private readonly queue = new WorkQueue();
  private readonly listeners = new Set<(commit: Commit) => void>();

  private constructor(
    private readonly sql: SqlDatabase,
    readonly context: StoreContext,
    private readonly usualTempStore: number,
  ) {}

  static async open(sql: SqlDatabase, context: StoreContext): Promise<ClubStore> {
    // Without secure_delete, what is erased or forgotten would stay readable in the file's free space.
    // Without recursive_triggers, a row that INSERT OR REPLACE pushes out would stay in the tallies.
    await sql.exec(
      `PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA recursive_triggers = ON; ${USUAL_CACHE};`,
    );
    await migrate(sql);
    const [setting] = await sql.query<{ temp_store: number }>('PRAGMA temp_store');
    return new ClubStore(sql, context, setting?.temp_store ?? 0);
  }

  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result> {
    return this.queue
      .add(() => query(new Reader(this.sql, this.context)))
      .catch((error: unknown) => {
        if (error instanceof ReadAgain) return this.read(query);
        throw error;
      });
  }

  /** Runs an action as one transaction, ahead of waiting reads and syncs, and resolves once it is on disk. */
  write<Result>(action: (db: Editor) => Promise<Result>): Promise<Result> {
    return this.transact('user', action);
  }

  /** As `write`, for an action that the user may take back. */
  async writeWithUndo(action: (db: Editor) => Promise<unknown>): Promise<Undo> {
    const steps = await this.write((db) => action(db).then(() => db.steps));
    return () => this.write((db) => reverse(db, steps));
  }

  /** A transaction that is not the user's doing, and so gives sync nothing new to send. */
  maintain<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.transact('device', work);
  }

  /** Reads and syncs wait until `work` has ended, so it may only `write`. */
  aheadOfAllElse<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.queue.holdDuring(work);
  }

  subscribe(listener: (commit: Commit) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.queue.add(() => this.sql.close());
  }

  private async transact<Result>(by: Commit['by'], work: (db: Editor) => Promise<Result>): Promise<Result> {
    const editor = new Editor(this.sql, this.context, this.usualTempStore);
    const transaction = async (): Promise<Result> => {
      try {
        // SQLite copies each page that a statement changes, which in a file is most of an import's cost.
        // Syncing and restoring sort whole tables, so they keep to files where the platform has them.
        await this.sql.exec(`PRAGMA temp_store = ${by === 'user' ? 'MEMORY' : this.usualTempStore}; BEGIN IMMEDIATE`);
        const value = await work(editor);
        await this.sql.exec('COMMIT');
        return value;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and refuses to do so again.
        await this.sql.exec('ROLLBACK').catch(() => {});
        throw isOutOfRoom(error) ? new DeviceFull() : error;
      }
    };
    const result = await this.queue.add(transaction, by === 'user' ? 'urgent' : 'normal');
    for (const listener of [...this.listeners]) listener({ by, tables: editor.touched });
    return result;
  }
}

import type { Knex } from 'knex';
import { isPostgres } from '../database/stored-tables';

const SAVE_EVERY_MS = 30_000;

/** When each device last pulled. They are saved all together, so that a pull writes nothing. */
export class LastSyncs {
  private unsaved = new Map<string, number>();
  private readonly timer = setInterval(() => this.save(), SAVE_EVERY_MS).unref();

  constructor(private readonly db: Knex) {}

  note(signInId: string, moment: number): void {
    this.unsaved.set(signInId, moment);
  }

  async save(): Promise<void> {
    if (this.unsaved.size === 0) return;
    const moments = JSON.stringify(Object.fromEntries(this.unsaved));
    this.unsaved = new Map();
    const each = isPostgres(this.db) ? 'json_each_text' : 'json_each';
    await this.db
      .raw(
        `UPDATE "signIns" SET "syncedAt" = noted.moment
         FROM (SELECT key, CAST(value AS bigint) AS moment FROM ${each}(?)) AS noted
         WHERE "signIns".id = noted.key AND coalesce("syncedAt", 0) < noted.moment`,
        [moments],
      )
      // The next pull of each device notes it again.
      .catch(() => undefined);
  }

  close(): Promise<void> {
    clearInterval(this.timer);
    return this.save();
  }
}

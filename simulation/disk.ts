import { openDatabase } from '@rollbook/client/node/ports';
import type { SqlDatabase, SqlValue } from '@rollbook/client/ports';

export class Crash extends Error {}

/** A device's real SQLite database, which can be cut off between any two statements. */
export class Disk implements SqlDatabase {
  private readonly sql = openDatabase();
  private statementsLeft = Number.POSITIVE_INFINITY;
  private isInTransaction = false;

  crashAfter(statements: number): void {
    this.statementsLeft = statements;
  }

  /** For the model's own reads, which a real device does not make. */
  async unharmed<Result>(work: () => Promise<Result>): Promise<Result> {
    const left = this.statementsLeft;
    this.statementsLeft = Number.POSITIVE_INFINITY;
    return work().finally(() => {
      this.statementsLeft = left;
    });
  }

  /** As SQLite does on opening, drops what was never committed. */
  async recover(): Promise<void> {
    this.statementsLeft = Number.POSITIVE_INFINITY;
    if (this.isInTransaction) await this.exec('ROLLBACK');
  }

  async exec(script: string): Promise<void> {
    this.countStatement();
    this.isInTransaction = script.endsWith('BEGIN IMMEDIATE');
    return this.sql.exec(script);
  }

  async query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]> {
    this.countStatement();
    return this.sql.query<Row>(sql, params);
  }

  close(): Promise<void> {
    return this.sql.close();
  }

  private countStatement(): void {
    if (this.statementsLeft-- <= 0) throw new Crash();
  }
}

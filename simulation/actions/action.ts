import type { ClubStore } from '@rollbook/client/store/club-store';
import type { Undo } from '@rollbook/client/store/undo';
import { RuleError } from '@rollbook/core/problems';
import type { Random } from '@rollbook/core/sample/random';
import type { Row, TableName } from '@rollbook/core/tables/tables';
import { addDays, addMonths, type Day, type Month, monthOf } from '@rollbook/core/time/days';

const FIRST_DAY = '2027-03-15';

/** An instructor at one device, who chooses at random among what it shows. */
export class User {
  constructor(
    readonly store: ClubStore,
    readonly random: Random,
    /** What the toasts on this device offer to take back, oldest first. */
    readonly undos: Undo[],
  ) {}

  /** Favours the first row, so that devices often meet on one. */
  async pick<T extends TableName>(table: T, where = 'true'): Promise<Row<T>> {
    const rows = await this.store.read((db) => db.rows(table, `WHERE ${where} ORDER BY id`));
    if (rows.length === 0) throw new RuleError('gone');
    return this.random.pick(this.random.chance(0.6) ? rows.slice(0, 1) : rows);
  }

  async pickId(table: TableName, where?: string): Promise<string> {
    return (await this.pick(table, where)).id;
  }

  /** Two or three different rows, where there are as many. */
  async pickIds(table: TableName): Promise<string[]> {
    const rows = await this.store.read((db) => db.rows(table, 'ORDER BY id'));
    return this.random.some(rows, this.random.integer(2, 3)).map(({ id }) => id);
  }

  /** Practically unique, so that the model can tell whose value it is. */
  text(): string {
    return `t${this.random.id().slice(0, 6)}`;
  }

  day(least: number, most: number): Day {
    return addDays(FIRST_DAY, this.random.integer(least, most));
  }

  month(least: number, most: number): Month {
    return addMonths(monthOf(FIRST_DAY), this.random.integer(least, most));
  }

  /** Round enough to keep its face value in most currencies. */
  amount(): number {
    return this.random.integer(1, 900) * 1000;
  }

  async keepUndo(action: Promise<Undo>): Promise<void> {
    this.undos.push(await action);
  }
}

/** Each is drawn as often as its weight says. The model learns what it did by watching the device. */
export type Actions = Record<string, [weight: number, act: (user: User) => Promise<unknown>]>;

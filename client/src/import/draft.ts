import { derivedId } from '@rollbook/core/ids';
import { type Choices, Questions } from '@rollbook/core/import/matching/questions';
import type { Who } from '@rollbook/core/import/records';
import { addTo, remembered } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { fullName } from '@rollbook/core/students/names';
import { parseRow } from '@rollbook/core/tables/rows';
import type { WriteContext } from '@rollbook/core/tables/table';
import type { Club, Row, TableName } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import type { NewRow, Patch } from '../store/editor';
import { inBatches } from './batches';
import { emptySummary } from './summary';

export const nameIn = ({ firstName, lastName = null }: Who): string => fullName({ firstName, lastName });

/** What an import would write, before any of it is. */
export class Draft {
  readonly summary = emptySummary();
  readonly questions: Questions;
  readonly added = new Map<TableName, NewRow<TableName>[]>();
  readonly patches = new Map<TableName, Map<string, Patch<TableName>>>();

  constructor(
    readonly club: Club,
    readonly today: Day,
    choices: Choices,
    private readonly context: WriteContext,
    /** A preview only counts its rows, which for a long file spares as much memory as importing takes. */
    private readonly keepsRows: boolean,
    private readonly onRows: (count: number) => void,
  ) {
    this.questions = new Questions(choices);
  }

  /** The same on every device, so that a file imported on two of them makes one set of rows. */
  idFor(...parts: readonly (string | number | null | undefined)[]): string {
    return derivedId(JSON.stringify(parts), this.club.id);
  }

  checked<T extends TableName>(table: T, row: NewRow<T>): Row<T> {
    return parseRow(table, row, this.context);
  }

  add<T extends TableName>(table: T, row: NewRow<T>): void {
    if (this.keepsRows || !this.added.has(table)) addTo(this.added, table, row);
  }

  patch<T extends TableName>(table: T, patch: Patch<T>): void {
    const patches = remembered(this.patches, table, () => new Map());
    patches.set(patch.id, { ...patches.get(patch.id), ...patch });
  }

  /** A record whose `take` throws a `RuleError` is listed, so `take` checks everything before it adds anything. */
  takeEach<Each extends Who>(records: readonly Each[], take: (record: Each) => void): Promise<void> {
    return inBatches(records, (batch) => {
      for (const record of batch) {
        try {
          take(record);
        } catch (error) {
          if (!(error instanceof RuleError)) throw error;
          this.summary.problems.push({ row: record.row, problem: error.problem, value: nameIn(record) });
        }
      }
      this.onRows(batch.length);
    });
  }
}

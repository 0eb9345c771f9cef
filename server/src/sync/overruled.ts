import type { StampedRow } from '@rollbook/core/sync/stamps';
import type { LostField } from '@rollbook/core/sync/versions';
import type { OverruledRow } from '@rollbook/core/sync/wire';
import { fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import type { TableName } from '@rollbook/core/tables/tables';
import type { ClubWrite } from './club-write';

interface Loss {
  table: TableName;
  row: StampedRow;
  /** One with no field is the whole row, lost to a deletion. */
  lost: (Omit<LostField, 'field'> & { field?: string })[];
}

/** Gathers what gives way during an offer, so that the user can be shown it. */
export class Overruled {
  private readonly losses: Loss[] = [];

  fields(table: TableName, row: StampedRow, lost: LostField[]): void {
    if (lost.length > 0) this.losses.push({ table, row, lost });
  }

  wholeRow(table: TableName, row: StampedRow, deletedAt: number): void {
    this.losses.push({ table, row, lost: [{ stamp: row.updatedAt, winner: deletedAt }] });
  }

  /** Leaves out what was simply followed by a later write, made in the knowledge of it. */
  async unknowingly({ trx, author }: ClubWrite): Promise<OverruledRow[]> {
    if (this.losses.length === 0) return [];
    const written = new Set<number>(await trx('clubWrites').where({ clubId: author.clubId }).pluck('stamp'));
    // Either the loser was missing here when the winner was written, or it came after the winner.
    const isUnknowing = ({ stamp, winner, isRivalCreation }: Loss['lost'][number]): boolean =>
      isRivalCreation || stamp > winner || (written.has(winner) && !written.has(stamp));
    return this.losses.flatMap(({ table, row, lost }) => {
      const shown = lost.filter(isUnknowing);
      if (shown.length === 0) return [];
      const fields = shown.flatMap(({ field }) => field ?? []);
      return { table, row: { id: row.id, ...pickFields(row, fieldsOf(table)) }, fields };
    });
  }
}

import { TABLES } from '@rollbook/core/tables/tables';
import type { Change, Deed } from './deeds';

// The model knows nothing of counters, stamps or merging: only who did what, and who had surely heard of it.

const isOwnersRow = ({ table }: Deed): boolean => TABLES[table].writer === 'owner';

export class Witness {
  knows: ReadonlySet<Deed> = new Set();
  syncs = 0;

  constructor(
    readonly name: string,
    readonly isOwner: boolean,
  ) {}

  /** An instructor's device cannot vouch for the owner's rows: a restored server takes them back from it. */
  hear(deeds: Iterable<Deed>): void {
    this.knows = new Set([...this.knows, ...[...deeds].filter((deed) => this.isOwner || !isOwnersRow(deed))]);
  }
}

export class Model {
  deeds: Deed[] = [];
  serverKnows: ReadonlySet<Deed> = new Set();
  restores = 0;

  record(witness: Witness, change: Change): void {
    if (this.cancelsUnsent(witness, change)) return;
    const deed = {
      ...change,
      by: witness.name,
      syncs: witness.syncs,
      knew: witness.knows,
      serverKnew: this.serverKnows,
    };
    this.deeds.push(deed);
    witness.hear([deed]);
  }

  tellServer(witness: Witness): void {
    this.serverKnows = new Set([...this.serverKnows, ...witness.knows]);
  }

  /** Gives the function that makes the server forget all that it hears from now on. */
  backUp(): () => void {
    const known = this.serverKnows;
    return () => {
      this.serverKnows = known;
      this.restores++;
    };
  }

  /** What is taken back before any sync never happened. A mark made again is a new mark, though. */
  private cancelsUnsent({ name, syncs }: Witness, { kind, key, table, row }: Change): boolean {
    if (kind === 'edit' || (kind === 'add' && TABLES[table].addOnly)) return false;
    const unsent = this.deeds.filter((deed) => deed.key === key && deed.by === name && deed.syncs === syncs);
    const opposite = unsent.map((deed) => deed.kind).lastIndexOf(kind === 'add' ? 'delete' : 'add');
    if (opposite < 0) return false;
    const cancelled = unsent.slice(opposite);
    const isMadeAnew = kind === 'add' && JSON.stringify(cancelled[0]?.row) !== JSON.stringify(row);
    if (isMadeAnew) return false;
    this.deeds = this.deeds.filter((deed) => !cancelled.includes(deed));
    return true;
  }
}

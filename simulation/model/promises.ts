import type { Ledger } from '@rollbook/core/dues/ledger';
import { mergeId } from '@rollbook/core/ids';
import { subjectFieldOf } from '@rollbook/core/students/erasure';
import { type Closure, linksFrom, TABLES, tableOf } from '@rollbook/core/tables/tables';
import { type Deed, describeChange, STATUS, valuesOf } from './deeds';
import type { Model } from './knowledge';
import { keyOf, type Shown, type View } from './view';

export class Broken extends Error {
  constructor(
    readonly promise: string,
    details: string,
  ) {
    super(`${promise}: ${details}`);
  }
}

const BLANKS = ['null', '"***"'];

const describe = (deed: Deed): string => `${deed.by}'s ${describeChange(deed)}`;

export function checkSame(name: string, view: View, servers: View): void {
  for (const key of new Set([...view.keys(), ...servers.keys()])) {
    const [here, there] = [view.get(key)?.row, servers.get(key)?.row];
    if (JSON.stringify(here) === JSON.stringify(there)) continue;
    const fields = Object.keys({ ...here, ...there }).filter(
      (field) => JSON.stringify(here?.[field]) !== JSON.stringify(there?.[field]),
    );
    const show = (row: typeof here): string => (row ? JSON.stringify(fields.map((field) => row[field])) : 'nothing');
    const what = here && there ? ` ${fields}` : '';
    throw new Broken(
      'Devices converge',
      `for ${key}${what}, ${name} has ${show(here)} and a new device ${show(there)}`,
    );
  }
}

/** Devices store the same rows in different orders, which must make no difference to anyone's dues. */
export function checkSameDues(name: string, ledgers: Map<string, Ledger>, servers: Map<string, Ledger>): void {
  for (const id of new Set([...ledgers.keys(), ...servers.keys()])) {
    const [here, there] = [JSON.stringify(ledgers.get(id)), JSON.stringify(servers.get(id))];
    if (here !== there) throw new Broken('Dues agree', `for ${id}, ${name} has ${here} and a new device ${there}`);
  }
}

/** Holds the club, as every device ends with it, against what the users did. */
export class Verdict {
  private readonly closures: Closure[];

  constructor(
    private readonly model: Model,
    private readonly view: View,
    private readonly overruled: ReadonlySet<string>,
    private readonly setAside: ReadonlySet<string>,
  ) {
    this.closures = [...view.values()].flatMap(({ table, row }) => (table === 'closures' ? (row as Closure) : []));
  }

  check(): void {
    // A deed that only a removed instructor's device knew of may count, and need not.
    for (const deed of this.model.deeds.filter((each) => this.isHeard(each))) {
      if (deed.kind === 'delete') this.checkStaysDeleted(deed);
      else this.checkStaysSaved(deed);
    }
    for (const [key, shown] of this.view) {
      this.checkParents(key, shown);
      this.checkValues(key, shown);
      this.checkFollowsMerge(key, shown);
      this.checkFollowsVisitor(key, shown);
      if (shown.table === 'sessions') this.checkClosures(key, shown);
    }
  }

  private isHeard(deed: Deed): boolean {
    return this.model.serverKnows.has(deed);
  }

  private deedsOn(key: string, kind?: Deed['kind']): Deed[] {
    return this.model.deeds.filter((deed) => deed.key === key && (!kind || deed.kind === kind));
  }

  private marksAt(key: string): Deed[] {
    return this.model.deeds.filter(
      ({ table, kind, row }) => table === 'attendance' && kind === 'add' && keyOf('sessions', row.sessionId) === key,
    );
  }

  /** All that have ever been able to take the row along. */
  private parentsOf({ key, table }: Deed): string[] {
    const links = linksFrom(table).filter(({ onDelete }) => onDelete === 'takesAlong');
    return this.deedsOn(key).flatMap(({ row }) => links.map((link) => keyOf(link.table, row[link.field])));
  }

  private checkStaysSaved(saved: Deed): void {
    if (this.view.has(saved.key) || saved.followsSeries) return;
    // Its group may be waiting for the owner's device.
    if (saved.table === 'studentGroups' && this.model.restores > 0 && this.setAside.has(saved.key)) return;
    const deletions = [
      ...this.deedsOn(saved.key, 'delete'),
      ...this.parentsOf(saved).flatMap((parent) =>
        this.deedsOn(parent, 'delete').filter((deletion) => !this.undoMustBringBack(deletion, saved)),
      ),
    ];
    if (deletions.every((deletion) => saved.knew.has(deletion))) throw new Broken('Nothing vanishes', describe(saved));
  }

  private undoMustBringBack(deletion: Deed, child: Deed): boolean {
    const undo = this.deedsOn(deletion.key, 'add').find((add) => add.by === deletion.by && add.knew.has(deletion));
    if (!undo || this.isMadeAnewByMerge(child, undo)) return false;
    return this.isHeard(undo) && deletion.serverKnew.has(child) && this.model.restores === 0;
  }

  /** A merged student's row that comes back goes straight on to the kept student, and its id derives from them. */
  private isMadeAnewByMerge({ table, row }: Deed, undo: Deed): boolean {
    const { idOf } = tableOf(table);
    if (!idOf || !row.studentId) return false;
    return this.deedsOn(keyOf('merges', mergeId(row.studentId as string)), 'add').some(
      (merge) =>
        undo.knew.has(merge) &&
        this.deedsOn(keyOf(table, idOf({ ...row, studentId: merge.row.intoId })), 'add').length > 0,
    );
  }

  private checkStaysDeleted(deletion: Deed): void {
    if (!this.view.has(deletion.key) || this.wasMovedAway(deletion)) return;
    const returns = [deletion.key, ...this.parentsOf(deletion)].flatMap((key) => this.deedsOn(key, 'add'));
    if ([...returns, ...this.marksAt(deletion.key)].every((add) => deletion.knew.has(add))) {
      throw new Broken('Nothing deleted returns', describe(deletion));
    }
  }

  /** A row that only went along with its parent stays, if someone gave it another parent meanwhile. */
  private wasMovedAway(deletion: Deed): boolean {
    const { key, table, row, by } = deletion;
    return linksFrom(table).some(
      (link) =>
        this.deedsOn(keyOf(link.table, row[link.field]), 'delete').some((parent) => parent.by === by) &&
        this.deedsOn(key, 'edit').some((edit) => edit.row[link.field] !== row[link.field] && !deletion.knew.has(edit)),
    );
  }

  private checkParents(key: string, { table, row }: Shown): void {
    for (const link of linksFrom(table).filter(({ field }) => row[field])) {
      const parent = this.view.get(keyOf(link.table, row[link.field]))?.row;
      if (!parent) throw new Broken('No row outlives its parent', `${key} has no ${link.field}`);
      if (link.table === 'sessions' && parent.status === 'planned') throw new Broken('A marked session is held', key);
    }
  }

  private checkFollowsMerge(key: string, { table, row }: Shown): void {
    if (table === 'merges' || !row.studentId) return;
    if (this.view.has(keyOf('merges', mergeId(row.studentId as string))))
      throw new Broken('Entries follow a merge', key);
  }

  private checkFollowsVisitor(key: string, { row }: Shown): void {
    if (row.visitorId && this.view.get(keyOf('visitors', row.visitorId))?.row.studentId)
      throw new Broken('Entries follow a visitor who joins', key);
  }

  private checkClosures(key: string, { row }: Shown): void {
    const day = (row.startsAt as string).slice(0, 10);
    const isClosed = this.closures.some(({ startDate, endDate }) => startDate <= day && day <= endDate);
    if (isClosed && row.lineageId && row.status === 'planned' && !row.closureId)
      throw new Broken('Closures hold', `${key} is planned on a closed day`);
    if (!isClosed && row.status === 'cancelled' && row.closureId)
      throw new Broken('Closures hold', `${key} is cancelled by a closure on an open day`);
  }

  /** A value stands until someone writes another. Of those who did not know of each other, any may have been last. */
  private checkValues(key: string, { table, row }: Shown): void {
    const deeds = this.deedsOn(key);
    if (TABLES[table].addOnly || deeds.length === 0) return;
    const deletions = [key, ...this.parentsOf(deeds[0] as Deed)].flatMap((each) => this.deedsOn(each, 'delete'));
    // A deletion drops the edits that it meets, and an Undo brings back the row as that device had it.
    const binds = (write: Deed): boolean =>
      this.isHeard(write) && !write.followsSeries && deletions.every((deletion) => write.knew.has(deletion));
    const subject = subjectFieldOf(table);
    for (const [name, value] of valuesOf(table, row)) {
      if (name in TABLES[table].erasedTo && this.view.has(keyOf('erasures', row[subject]))) {
        if (!BLANKS.includes(value)) throw new Broken('An erasure stands', `${key} has ${name}=${value}`);
        continue;
      }
      // A row can have been with an erased student on its way.
      const wasErased = deeds.some((deed) => this.deedsOn(keyOf('erasures', deed.row.studentId)).length > 0);
      const isErasable = name in TABLES[table].erasedTo && wasErased;
      if (isErasable && BLANKS.includes(value)) continue;
      // If it was taken from that student meanwhile, the erasure need not reach it.
      const writes = deeds.filter(
        ({ values }) => values.has(name) && !(isErasable && BLANKS.includes(values.get(name) as string)),
      );
      const binding = writes.filter((write) => binds(write) && (write.kind === 'edit' || deletions.length === 0));
      if (binding.length === 0 || this.overruled.has(key)) continue;
      const latest = writes.filter((write) => !binding.some((later) => later.knew.has(write)));
      const allowed = latest.map(({ values }) => values.get(name));
      if (table === 'sessions' && name === STATUS) this.checkStatus(key, value, allowed, binding);
      else if (!allowed.includes(value)) {
        throw new Broken('No field is lost', `${key} ends with ${name}=${value}, not ${allowed.join(' or ')}`);
      }
    }
  }

  private checkStatus(key: string, status: string, allowed: (string | undefined)[], writes: Deed[]): void {
    const is = (wanted: string) => (value: string | undefined) => !!value?.startsWith(`"${wanted}"`);
    const wasCancelled = writes.some(({ values }) => is('cancelled')(values.get(STATUS)));
    const wasRestored = this.deedsOn(key).some(
      ({ before, values }) => before?.status === 'cancelled' && values.has(STATUS),
    );
    const isHeldByMarks = is('held')(status) && allowed.some(is('planned')) && this.marksAt(key).length > 0;
    if (!allowed.includes(status) && !isHeldByMarks) throw new Broken('No field is lost', `${key} ends ${status}`);
    if (wasCancelled && !wasRestored && this.model.restores === 0 && !is('cancelled')(status)) {
      throw new Broken('A roll undoes no cancellation', `${key} ends ${status}`);
    }
  }
}

import type { StudentRecord } from '@rollbook/core/import/records';
import { foldText } from '@rollbook/core/students/names';
import type { Family, Student } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import type { Draft } from './draft';

const keyOf = (payerName: string, contact?: string | null): string => foldText(`${payerName}|${contact ?? ''}`);

/** Rows that give the same payer and contact are one family. */
export class Families {
  private readonly byKey: Map<string, Family>;
  private readonly ids: Set<string | null>;

  private constructor(
    private readonly draft: Draft,
    known: readonly Family[],
    private readonly erasedIds: ReadonlySet<string>,
  ) {
    this.byKey = new Map(known.map((family) => [keyOf(family.payerName, family.contact), family]));
    this.ids = new Set(known.map(({ id }) => id));
  }

  static load = async (db: Reader, draft: Draft, erasedIds: ReadonlySet<string>): Promise<Families> =>
    new Families(draft, await db.rows('families', 'ORDER BY id'), erasedIds);

  /** Null for a student who has a family already. */
  find({ familyId }: Student, { payerName, payerContact: contact }: StudentRecord): Family | null {
    if (!payerName || this.ids.has(familyId)) return null;
    const key = keyOf(payerName, contact);
    const known = this.byKey.get(key);
    if (known) return known;
    const id = this.draft.idFor('family', key);
    return this.erasedIds.has(id) ? null : this.draft.checked('families', { id, payerName, contact });
  }

  use(family: Family): void {
    if (this.ids.has(family.id)) return;
    this.ids.add(family.id);
    this.byKey.set(keyOf(family.payerName, family.contact), family);
    this.draft.add('families', family);
  }
}

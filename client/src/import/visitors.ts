import type { Who } from '@rollbook/core/import/records';
import { addTo, remembered } from '@rollbook/core/lists';
import { findReturningVisitor } from '@rollbook/core/sessions/visitors';
import { foldText } from '@rollbook/core/students/names';
import type { Visitor } from '@rollbook/core/tables/tables';
import { type Draft, nameIn } from './draft';
import type { People } from './people';

/** Gives each visitor one identity across a file and the club. */
export class Visitors {
  private readonly byName = new Map<string, Visitor[]>();
  private readonly byId = new Map<string, Visitor>();
  private readonly bySpelling = new Map<string, Visitor>();

  constructor(
    private readonly draft: Draft,
    private readonly people: People,
    known: readonly Visitor[],
  ) {
    for (const visitor of known) {
      this.byId.set(visitor.id, visitor);
      addTo(this.byName, foldText(visitor.name), visitor);
    }
  }

  /** Null for a student's row. A name that only a visitor bears means that visitor. */
  of(who: Who): Visitor | null {
    const name = nameIn(who);
    if (!who.isVisitor && !(this.people.isStranger(who) && this.byName.has(foldText(name)))) return null;
    const [folded, contact] = [foldText(name), foldText(who.contact ?? '')];
    return remembered(this.bySpelling, `${folded}|${contact}`, () => {
      const id = this.draft.idFor('visitor', folded, contact);
      return (
        this.byId.get(id) ??
        findReturningVisitor(this.byName.get(folded) ?? [], name, contact) ??
        this.draft.checked('visitors', { id, name, contact: who.contact })
      );
    });
  }

  use(visitor: Visitor): void {
    if (this.byId.has(visitor.id)) return;
    this.byId.set(visitor.id, visitor);
    this.draft.add('visitors', visitor);
    this.draft.summary.adds.visitors++;
    const namesakes = remembered(this.byName, foldText(visitor.name), () => []);
    if (namesakes.length === 0) namesakes.push(visitor);
  }
}

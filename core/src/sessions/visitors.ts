import { foldText } from '../students/names';
import type { Visitor } from '../tables/tables';

/** The earlier visitor that a name and contact mean. Namesakes with different contacts are different people. */
export function findReturningVisitor(
  known: readonly Visitor[],
  name: string,
  contact?: string | null,
): Visitor | undefined {
  const wantedName = foldText(name);
  const wantedContact = foldText(contact ?? '');
  const namesakes = known.filter((visitor) => foldText(visitor.name) === wantedName);
  return (
    namesakes.find((visitor) => foldText(visitor.contact ?? '') === wantedContact) ??
    namesakes.find((visitor) => !wantedContact || !visitor.contact)
  );
}

import type { Visitor } from '../tables/tables';

const comparable = (text: string): string => text.normalize().toLowerCase().replace(/\s+/g, '');

/** The earlier visitor that a name and contact mean. Namesakes with different contacts are different people. */
export function findReturningVisitor(
  known: readonly Visitor[],
  name: string,
  contact?: string | null,
): Visitor | undefined {
  const wantedName = comparable(name);
  const wantedContact = comparable(contact ?? '');
  const namesakes = known.filter((visitor) => comparable(visitor.name) === wantedName);
  return (
    namesakes.find((visitor) => comparable(visitor.contact ?? '') === wantedContact) ??
    namesakes.find((visitor) => !wantedContact || !visitor.contact)
  );
}

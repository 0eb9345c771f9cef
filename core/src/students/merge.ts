import { LENGTHS } from '../tables/fields';
import type { Student } from '../tables/tables';

function both(kept: string | null, other: string | null, separator: string, longest: number): string | null {
  if (!kept || !other || kept.includes(other)) return kept ?? other;
  const joined = kept + separator + other;
  return joined.length <= longest ? joined : kept;
}

/** They have left only if both records say so, and then on the later day. Where one has no day, the newer record counts. */
function presence(kept: Student, other: Student): Pick<Student, 'status' | 'leftOn'> {
  if (kept.status === 'active' || other.status === 'active') return { status: 'active', leftOn: null };
  const isOtherLater = kept.leftOn && other.leftOn ? other.leftOn > kept.leftOn : other.joinedOn > kept.joinedOn;
  return { status: 'archived', leftOn: (isOtherLater ? other : kept).leftOn };
}

/** A must-see note that finds no room beside the kept one goes into the notes, so that it is not lost. */
function notesOf(kept: Student, other: Student): Pick<Student, 'alert' | 'notes'> {
  const alert = both(kept.alert, other.alert, '; ', LENGTHS.line);
  const leftOver = other.alert && !alert?.includes(other.alert) ? other.alert : null;
  const keptNotes = both(kept.notes, leftOver, '\n\n', LENGTHS.notes);
  return { alert, notes: both(keptNotes, other.notes, '\n\n', LENGTHS.notes) };
}

/** What two records of one person become: the kept one's details, with its gaps filled from the other. */
export const mergedDetails = (kept: Student, other: Student): Partial<Student> => ({
  lastName: kept.lastName ?? other.lastName,
  birthDate: kept.birthDate ?? other.birthDate,
  contact: both(kept.contact, other.contact, ', ', LENGTHS.line),
  ...notesOf(kept, other),
  joinedOn: [kept.joinedOn, other.joinedOn].sort()[0],
  familyId: kept.familyId ?? other.familyId,
  ...presence(kept, other),
});

/** Follows merges to the student who stands for this one now. Null if they lead in a circle. */
export function survivorOf(studentId: string, mergedInto: ReadonlyMap<string, string>): string | null {
  const passed = new Set<string>();
  let id = studentId;
  for (let next = mergedInto.get(id); next; next = mergedInto.get(id)) {
    if (passed.has(id)) return null;
    passed.add(id);
    id = next;
  }
  return id;
}

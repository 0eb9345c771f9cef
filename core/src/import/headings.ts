import { readStatus } from './cells/choices';
import { keyOf, remembering } from './cells/words';
import type { StudentRecord } from './records';

/** What a heading among the names says of those below it. */
export type Heading = Pick<StudentRecord, 'status'> & { group?: string };

/** Only words that are nobody's name: "Junior" is one. */
const GROUP =
  /^(?:adults?|kids|children|teens|juniors|seniors|beginners|advanced|adultos?|adultes|criancas|infantil|infantiles|juvenil|iniciantes|avancados|ninos|principiantes|avanzados|erwachsene|kinder|jugend|jugendliche|anfanger|fortgeschrittene|enfants|ados|debutants|confirmes|turma|grupo|gruppe|groupe|group)\b|\S (?:class|group|squad)$/;
const SHORTEST_STATUS = 5;

/** Reads a row that holds nothing but this text. Null where it may be a name. */
export const readHeading = remembering((text): Heading | null => {
  const key = keyOf(text);
  const status = key.length >= SHORTEST_STATUS && (readStatus(key) ?? readStatus(key.replace(/s$/, '')));
  if (status) return { status };
  if (GROUP.test(key)) return { group: text.replace(/^[\s*#=-]+|[\s*:=-]+$/g, '') };
  return text.endsWith(':') ? {} : null;
});

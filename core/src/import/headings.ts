import { readStatus } from './cells/choices';
import { isWeekday } from './cells/dates';
import { isBelt } from './cells/people';
import { keyOf, remembering } from './cells/words';
import type { StudentRecord } from './records';

/** What a heading among the names says of those below it. */
export type Heading = Pick<StudentRecord, 'status'> & { group?: string; belt?: string };

/** Not "Junior", which is a common name. */
const GROUP_WORDS = `adults?|kids|children|teens|juniors|seniors|beginners|advanced|adultos?|adultes|criancas|infantil|
  infantiles|juvenil|iniciantes|avancados|ninos|principiantes|avanzados|erwachsene|kinder|jugend|jugendliche|anfanger|
  fortgeschrittene|enfants|ados|debutants|confirmes`.replace(/\s/g, '');
const CLASS_WORDS = `class|classes|team|training|programm?e?|and|bjj|jiu|jujitsu|judo|karate|taekwondo|tkd|aikido|mma|
  kickboxing|gi|nogi|competition|morning|evening|manha|manana|tarde|noite|noche|matin|soir|\\w|\\w*\\d\\w*`.replace(
  /\s/g,
  '',
);
const STARTS_AS_GROUP = new RegExp(`^(?:${GROUP_WORDS})\\b`);
const CLASS_WORD = new RegExp(`^(?:${GROUP_WORDS}|${CLASS_WORDS})$`);
const NAMED_AS_GROUP = /^(?:turma|grupo|gruppe|groupe|group)\b|\S (?:class|group|squad)$/;
const DECORATION = /^[\s*#=-]+|[\s*:=-]+$/g;
const SHORTEST_STATUS = 5;

/** "Kids Judo" is a group, but "Kinder Smith" may be a person, and must not vanish as a heading. */
function isGroup(key: string, isDecorated: boolean): boolean {
  if (!STARTS_AS_GROUP.test(key)) return NAMED_AS_GROUP.test(key);
  const rest = key.split(' ').slice(1);
  const isAboutClass = (word: string): boolean =>
    CLASS_WORD.test(word) || isWeekday(word.replace(/s$/, '')) || isWeekday(word);
  return isDecorated || rest.length === 0 || NAMED_AS_GROUP.test(key) || rest.some(isAboutClass);
}

/** Reads a row that holds nothing but this text. Null where it may be a name. */
export const readHeading = remembering((text): Heading | null => {
  const key = keyOf(text);
  const status = key.length >= SHORTEST_STATUS && (readStatus(key) ?? readStatus(key.replace(/s$/, '')));
  if (status) return { status };
  const group = text.replace(DECORATION, '');
  // A colour alone may be a name.
  const belt = group.replace(/(cintur[oó]n|azul|marr[oó]n)es\b|(?<!gri|s)s\b/gi, '$1');
  if (/belt|faixa|cinturon|gurt|ceinture/.test(key) && isBelt(belt)) return { belt };
  if (isGroup(key, group !== text)) return { group };
  return text.endsWith(':') ? {} : null;
});

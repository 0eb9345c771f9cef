import { readDate } from '../cells/dates';
import { isBelt, withoutListMark } from '../cells/people';
import { readHeading } from '../headings';
import type { Sheet } from '../sheet';
import { meaningOf } from '../titles';

/** Nobody types more, so anything longer is a table. */
const LONGEST_LIST = 100_000;
const LONGEST_ENTRY = 200;
/** An address, or a run of digits that does not start with a date. */
const CONTACT =
  /[^\s,;:<>()@]+@[^\s,;:<>()@]+|(?<![\d./-])(?!\d{4}-\d\d-|\d\d?[.-]\d\d?[.-]\d{4})\+?\(?\d(?:[ ().-]{0,2}\d){8,14}/g;
const NAME = /^(?:\d{1,4}[.)-]\s*)?[^\d@,;|\t]+$/;
const BEFORE_BELT = /\s[-–—]\s|[(:]|(?<=\S \S+),/;
const BETWEEN_PEOPLE = /[,;](?![^()]*\)|[^"<]*"\s*<)/;
const BETWEEN_COLUMNS = / {2,}/;

const bare = (text: string): string => text.replace(/^[\s,:"<>()–—-]+|[\s,:"<>()–—-]+$/g, '');

/** Takes `Amy Wu - blue belt` or `Amy Wu <amy@example.com>` apart. Other words stay, as they may tell namesakes apart. */
function cellsOf(entry: string): string[] {
  const contacts = entry.match(CONTACT) ?? [];
  const text = contacts.length > 0 ? bare(entry.replace(CONTACT, '')) : entry.trim();
  const at = text.search(BEFORE_BELT);
  const belt = at > 0 ? bare(text.slice(at)) : '';
  return isBelt(belt) ? [text.slice(0, at), belt, ...contacts] : [text, '', ...contacts];
}

/** Names that run on between commas. Lines of one width are a table, and two single words are `Park, Jun`. */
function runOfNames(lines: string[]): string[] | null {
  const parted = lines.map((line) => line.split(BETWEEN_PEOPLE).filter(bare)).filter(({ length }) => length > 0);
  const entries = parted.flat().map((entry) => entry.trim());
  const widths = new Set(parted.map(({ length }) => length));
  const isOneLine = parted.length === 1;
  if (entries.every((entry) => /\S\s*<\S+@\S+>$/.test(entry))) return entries;
  if (Math.max(...widths) < 3 || (!isOneLine && widths.size === 1)) return null;
  if (parted.some((line) => line.slice(1).some((entry) => readHeading(entry.trim())))) return null;
  const isPerson = (entry: string): boolean => {
    const [name = ''] = entry.length > LONGEST_ENTRY ? [] : cellsOf(entry);
    return NAME.test(name) && !meaningOf(name) && !isBelt(name) && (isOneLine || /\s|:$/.test(name));
  };
  return entries.every(isPerson) ? entries.map((entry) => entry.replace(/^(?:and|und|et|&) /, '')) : null;
}

/** Attendance as it is noted on a phone: a day, those who came, the next day. The first day's line becomes the titles. */
function daysWithNames(lines: string[]): string[][] | null {
  const days = lines.map((line) => (/\D/.test(line) && readDate(bare(line)) ? bare(line) : ''));
  const first = days.findIndex(Boolean);
  const isEntry = (line: string, at: number): boolean => !days[at] && withoutListMark(line).trim() !== '';
  const entries = lines.filter((line, at) => at > first && isEntry(line, at));
  // A list that ends on a date has them under its names, as birthdays.
  if (days.filter(Boolean).length < 2 || days.at(-1) || lines.slice(0, first).filter(bare).length > 1) return null;
  if (entries.length === 0 || !entries.every((line) => NAME.test(line.replaceAll(', ', ' ')))) return null;
  let day = '';
  return lines.map((line, at) => {
    day = days[at] || day;
    if (at <= first) return at < first ? [line] : ['Name', 'Date'];
    return isEntry(line, at) ? [line, day] : [];
  });
}

/** Text that was typed as in a message, not saved as a table. Null for a table or a plain list. */
export function readTypedList(text: string): Sheet | null {
  if (text.length > LONGEST_LIST || /[\t|]/.test(text)) return null;
  const lines = text.trimEnd().split(/\r\n?|\n/);
  const run = runOfNames(lines);
  if ((run ?? lines).some(({ length }) => length > LONGEST_ENTRY)) return null;
  const visits = daysWithNames(lines);
  if (visits) return { name: null, rows: visits };
  if (run) return { name: null, rows: run.map(cellsOf) };

  const aligned = lines.map((line) => line.trim().split(BETWEEN_COLUMNS));
  const widths = new Set(aligned.filter(([first]) => first).map(({ length }) => length));
  if (widths.size === 1 && !widths.has(1) && !/[,;]/.test(text)) return { name: null, rows: aligned };

  const rows = lines.map(cellsOf);
  // The one comma that a name may keep is that of `Park, Jun`.
  const isEntry = ([name = '']: string[], at: number): boolean =>
    !/[,;]/.test(name) ||
    (lines[at]?.split(',').length === 2 && NAME.test(name.replace(', ', '')) && !name.split(',').some(meaningOf));
  return rows.every(isEntry) && rows.some((row) => row.slice(1).some(Boolean)) ? { name: null, rows } : null;
}

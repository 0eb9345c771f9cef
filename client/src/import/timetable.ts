import { sessionsFitting } from '@rollbook/core/import/matching/sessions';
import type { AttendanceRecord } from '@rollbook/core/import/records';
import { addTo, remembered } from '@rollbook/core/lists';
import { RuleError, withLimit } from '@rollbook/core/problems';
import { likelySpan, moveSpan, type Span } from '@rollbook/core/sessions/times';
import { foldText } from '@rollbook/core/students/names';
import type { Programme, Session } from '@rollbook/core/tables/tables';
import { addDays, at, type Day, dayOf } from '@rollbook/core/time/days';
import type { Draft } from './draft';
import type { NamedRows } from './named-rows';

/** More than this on one day means that the column of titles was misread. */
const MOST_SESSIONS_A_DAY = 100;

function spanOf({ date, time, endDate, endTime }: AttendanceRecord): Span {
  const usual = likelySpan(date);
  if (!time) return usual;
  const startsAt = at(date, time);
  if (!endTime || (!endDate && endTime === time)) return moveSpan(usual, startsAt) ?? usual;
  return { startsAt, endsAt: at(endDate ?? (endTime > time ? date : addDays(date, 1)), endTime) };
}

/** Finds the session that a row of attendance belongs to, or makes one. */
export class Timetable {
  private readonly byId = new Map<string, Session>();
  private readonly byDay = new Map<Day, Session[]>();
  private readonly ids = new Map<string, string>();
  private readonly fitting = new Map<string, Session[]>();
  /** The club's sessions whose title the file does not use on their day, with the file's title that each stands for. */
  private readonly spare = new Map<Session, string | null>();
  private readonly programmeOfMade = new Map<Session, Programme>();

  constructor(
    private readonly draft: Draft,
    private readonly programmes: NamedRows<'programmes'>,
    known: readonly Session[],
    titlesInFile: ReadonlyMap<Day, ReadonlySet<string>>,
  ) {
    const folded = new Map<string, string>();
    for (const session of known) {
      const day = dayOf(session.startsAt);
      this.byId.set(session.id, session);
      addTo(this.byDay, day, session);
      const title = remembered(folded, session.title, () => foldText(session.title));
      if (!titlesInFile.get(day)?.has(title)) this.spare.set(session, null);
    }
  }

  candidatesFor(record: AttendanceRecord): readonly Session[] {
    const { date, time, endTime, title, location } = record;
    const key = `${date}|${time}|${endTime}|${title}|${location}`;
    const known = this.fitting.get(key);
    if (known) return known;
    const wanted = title ? foldText(title) : null;
    const isSpare = (session: Session): boolean => [null, wanted].some((each) => each === this.spare.get(session));
    const found = sessionsFitting(this.byDay.get(date) ?? [], record, isSpare);
    if (found[0] && isSpare(found[0])) this.spare.set(found[0], wanted);
    if (found.length === 0) {
      // An earlier import's session may have been moved or renamed since.
      const made = this.madeFor(record);
      if (!made) return found;
      found.push(made);
    }
    this.fitting.set(key, found);
    return found;
  }

  madeFor(record: AttendanceRecord): Session | undefined {
    return this.byId.get(this.idFor(record));
  }

  /** The session that an import makes for a row. It is only added by `hold`. */
  ownSession(record: AttendanceRecord): Session {
    const id = this.idFor(record);
    const made = this.byId.get(id);
    if (made) return made;
    if (remembered(this.byDay, record.date, () => []).length >= MOST_SESSIONS_A_DAY) {
      throw new RuleError(withLimit('tooManySessionsADay', MOST_SESSIONS_A_DAY));
    }
    const programme = record.programme ? this.programmes.find(record.programme, record.row) : null;
    const session = this.draft.checked('sessions', {
      id,
      ...spanOf(record),
      title: record.title ?? this.draft.club.sport,
      kind: record.kind ?? undefined,
      location: record.location,
      taughtBy: record.taughtBy,
      programmeId: programme?.id,
      status: 'held',
    });
    if (programme) this.programmeOfMade.set(session, programme);
    return session;
  }

  hold(session: Session): void {
    const { adds, defaults } = this.draft.summary;
    if (!this.byId.has(session.id)) {
      const programme = this.programmeOfMade.get(session);
      if (programme) this.programmes.use(programme);
      this.byId.set(session.id, session);
      addTo(this.byDay, dayOf(session.startsAt), session);
      this.draft.add('sessions', session);
      adds.sessions++;
      defaults.sessionMade++;
    } else if (session.status === 'planned') {
      session.status = 'held';
      this.draft.patch('sessions', { id: session.id, status: 'held' });
      defaults.sessionHeld++;
    }
  }

  private idFor({ date, time, title }: AttendanceRecord): string {
    const derive = (): string => this.draft.idFor('session', date, time, title && foldText(title));
    return remembered(this.ids, `${date}|${time}|${title ?? ''}`, derive);
  }
}

import { html } from 'hono/html';
import type { HeldRank } from '../promotions/history';
import type { Standing } from '../sessions/status';
import { fullName, type Named, sortByName } from '../students/names';
import type { SessionKind } from '../tables/sessions';
import type { Session } from '../tables/tables';
import { dayOf } from '../time/days';
import { type BeltWord, belt } from './belt';
import { fileNameOf } from './file-name';
import { lines, tag, typed } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { type Column, facts, figures, note, section, table } from './parts';
import type { Wording } from './wording';

/** It holds no contact details and no notes, since it is made to be handed out. */
export interface ClassReport {
  letterhead: Letterhead;
  session: Pick<Session, 'title' | 'kind' | 'startsAt' | 'endsAt' | 'location' | 'taughtBy'>;
  standing: Standing;
  students: (Named & { belts: HeldRank[] })[];
  visitorNames: string[];
}

type ClassWording = Wording<
  | PageWord
  | BeltWord
  | 'timetable.taughtBy'
  | `documents.${'name' | 'students' | 'visitors'}`
  | `documents.class.${'kind' | 'status' | 'participants' | 'number' | 'belt' | 'visitor'}`
  | `sessions.${'nobody' | 'notCounted'}`
  | `sessions.fields.${'day' | 'time' | 'kind' | 'location'}`
  | `sessions.kinds.${SessionKind}`
  | `sessions.standings.${Standing}`
>;

interface Participant {
  name: string;
  belts: HeldRank[];
  isVisitor: boolean;
}

function participantsOf({ students, visitorNames }: ClassReport, locale: string): Participant[] {
  const visitors = visitorNames.map((firstName) => ({ firstName, lastName: null }));
  return [
    ...sortByName(students, locale).map((student) => ({
      name: fullName(student),
      belts: student.belts,
      isVisitor: false,
    })),
    ...sortByName(visitors, locale).map((visitor) => ({ name: fullName(visitor), belts: [], isVisitor: true })),
  ];
}

export function classDocument(report: ClassReport, wording: ClassWording): Printable {
  const { t, format } = wording;
  const { letterhead, session, standing, students, visitorNames } = report;
  const day = dayOf(session.startsAt);
  const participants = participantsOf(report, format.locale);
  const columns: Column<Participant>[] = [
    { heading: t('documents.class.number'), isFigure: true, cell: (_, index) => format.number(index + 1) },
    {
      heading: t('documents.name'),
      cell: ({ name, isVisitor }) => html`${typed(name)}${isVisitor && tag(t('documents.class.visitor'))}`,
    },
  ];
  if (students.some(({ belts }) => belts.length > 0))
    columns.push({
      heading: t('documents.class.belt'),
      percent: 42,
      cell: ({ belts }) => lines(belts.map((held) => belt(held, wording))),
    });

  const body = [
    facts([
      [t('sessions.fields.day'), format.day(day, 'full')],
      [t('sessions.fields.time'), format.span(session)],
      [t('sessions.fields.kind'), t(`sessions.kinds.${session.kind}`)],
      [t('documents.class.status'), t(`sessions.standings.${standing}`)],
      [t('sessions.fields.location'), session.location && typed(session.location)],
      [t('timetable.taughtBy'), session.taughtBy && typed(session.taughtBy)],
    ]),
    figures([
      [t('documents.class.participants'), format.number(participants.length)],
      [t('documents.students'), format.number(students.length)],
      [t('documents.visitors'), format.number(visitorNames.length)],
    ]),
    standing === 'cancelled' && participants.length > 0 && note(t('sessions.notCounted')),
    section(
      t('documents.class.participants'),
      participants.length > 0 ? table(columns, participants) : note(t('sessions.nobody')),
    ),
  ];
  const name = fileNameOf(session.title, day);
  return page({ letterhead, kind: t('documents.class.kind'), title: session.title, name, body }, wording);
}

import { html } from 'hono/html';
import { periodOf } from '../closures/rule';
import { fileNameOf } from '../documents/file-name';
import { aside, lines, type Markup, typed } from '../documents/markup';
import { type Letterhead, type PageWord, type Printable, page } from '../documents/page';
import { facts, section } from '../documents/parts';
import type { Wording } from '../documents/wording';
import type { Closure } from '../tables/tables';
import type { StandingClass, TimetableDay } from './standing-classes';
import { type LimitWord, limitsOf } from './words';

export interface Timetable {
  letterhead: Letterhead;
  week: TimetableDay[];
  /** Those that are not over yet. */
  closures: Closure[];
}

type TimetableWording = Wording<PageWord | LimitWord | `timetable.${'title' | 'weekly' | 'closed' | 'closedDays'}`>;

function card(standing: StandingClass, wording: TimetableWording): Markup {
  const details = [standing.location, standing.taughtBy].flatMap((text) => text ?? []);
  return html`<div class="class">
<div class="time">${wording.format.span(standing)}</div>
<div class="title">${typed(standing.title)}</div>
${details.length > 0 && aside(typed(details.join(wording.t('documents.separator'))))}
<div class="limits">${lines(limitsOf(standing, wording))}</div>
</div>`;
}

/** A sheet for the club's door. */
export function timetableDocument({ letterhead, week, closures }: Timetable, wording: TimetableWording): Printable {
  const { t, format } = wording;
  const days = week
    .filter(({ classes }) => classes.length > 0)
    .map(
      ({ weekday, classes }) => html`<div class="weekday">
<h2>${format.weekday(weekday, 'long')}</h2>
<div class="classes">${classes.map((standing) => card(standing, wording))}</div>
</div>`,
    );
  const closed = closures.map(
    (closure) => [closure.reason ?? t('timetable.closed'), format.period(periodOf(closure))] as const,
  );
  const body = [
    html`<div class="week">${days}</div>`,
    closed.length > 0 && section(t('timetable.closedDays'), facts(closed)),
  ];
  const kind = t('timetable.title');
  const name = fileNameOf(kind, letterhead.madeOn);
  return page({ letterhead, kind, title: t('timetable.weekly'), name, body }, wording);
}

import { type CalendarSession, calendarText } from '@rollbook/core/export/calendar';
import type { ExportedFile } from '@rollbook/core/export/formats';
import { RuleError } from '@rollbook/core/problems';
import { clockRange, type Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { exportName } from './file-name';

export async function exportCalendar(db: Reader, period: Period, subject: string): Promise<ExportedFile> {
  const sessions = await db.query<CalendarSession>(
    `SELECT id, title, startsAt, endsAt, location, status FROM sessions
     WHERE startsAt BETWEEN ? AND ? ORDER BY startsAt, id`,
    clockRange(period),
  );
  if (sessions.length === 0) throw new RuleError('nothingToExport');
  return {
    name: `${await exportName(db, subject, period)}.ics`,
    mimeType: 'text/calendar',
    bytes: new TextEncoder().encode(calendarText(await db.club(), sessions, db.context.clock.now())),
  };
}

import type { Account } from '@rollbook/core/dues/account';
import { lastChargedMonth } from '@rollbook/core/dues/charges';
import { enrolmentId } from '@rollbook/core/ids';
import { lastChargedOfBoth, mergedEnrolments } from '@rollbook/core/students/merge-plans';
import type { Student } from '@rollbook/core/tables/tables';
import { laterOf, type Month } from '@rollbook/core/time/days';
import { accountsOf } from '../dues/accounts';
import type { Editor } from '../store/editor';

const NO_DUES = { enrolments: [], pauses: [], waivedMonths: [], payments: [], visits: [] };

/** Gives the kept student one line of plans. It reads when each record left, so it comes before that is merged. */
export async function mergePlans(db: Editor, duplicate: Student, kept: Student): Promise<void> {
  const accounts = await accountsOf(db, [duplicate.id, kept.id]);
  if (accounts.size === 0) return;
  const accountOf = ({ id, status, leftOn }: Student): Account => accounts.get(id) ?? { ...NO_DUES, status, leftOn };
  const [own, other] = [accountOf(kept), accountOf(duplicate)];
  const last = lastChargedOfBoth(own, other);

  const before = await db.rows('enrolments', 'WHERE studentId IN (?, ?)', [duplicate.id, kept.id]);
  const merged = await db.createAll(
    'enrolments',
    mergedEnrolments(own, other).map((row) => ({
      ...row,
      id: enrolmentId(kept.id, row.fromMonth),
      studentId: kept.id,
    })),
  );
  const replaced = before.filter(({ id }) => !merged.some((row) => row.id === id));
  await db.remove(
    'enrolments',
    replaced.flatMap(({ id, studentId }) => (studentId === duplicate.id ? id : [])),
  );
  // The kept student's own entries are brought in line, not deleted, so that none turns up in Recently deleted.
  await db.updateAll(
    'enrolments',
    replaced.flatMap(({ id, studentId, fromMonth }) => {
      if (studentId !== kept.id || (last !== null && fromMonth > last)) return [];
      const standing = merged.findLast((row) => row.fromMonth < fromMonth);
      const { planId = null, amountMinor = null, currency, reason = null } = standing ?? {};
      return { id, planId, amountMinor, currency, reason };
    }),
  );

  for (const student of [duplicate, kept]) {
    const left = lastChargedMonth(accountOf(student));
    if (left !== null && left !== last) await endPauses(db, student.id, left);
  }
}

/** Someone who left during a pause and came back under another record is not paused for ever. */
async function endPauses(db: Editor, studentId: string, leftIn: Month): Promise<void> {
  const open = await db.rows('pauses', 'WHERE studentId = ? AND toMonth IS NULL', [studentId]);
  await db.updateAll(
    'pauses',
    open.map(({ id, fromMonth }) => ({ id, toMonth: laterOf(fromMonth, leftIn) })),
  );
}

import { enrolmentId } from '@rollbook/core/ids';
import type { StudentRecord } from '@rollbook/core/import/records';
import { foldText } from '@rollbook/core/students/names';
import type { Enrolment, FeePlan, Student } from '@rollbook/core/tables/tables';
import { laterOf, monthOf } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import type { Draft } from './draft';

/** Starting a card or a period of several months afresh would charge again for what is paid. */
const canStartAnyMonth = ({ kind, everyMonths }: FeePlan): boolean =>
  kind !== 'card' && (kind !== 'recurring' || everyMonths === 1);

/** Puts students on the club's plans by name, never from before this month, so that their history makes no debt. */
export class FeePlans {
  private constructor(
    private readonly draft: Draft,
    private readonly byName: ReadonlyMap<string, FeePlan>,
    /** Those who have ever been on a plan, or whom an earlier row has dealt with. */
    private readonly settled: Set<string>,
  ) {}

  static async load(db: Reader, draft: Draft): Promise<FeePlans> {
    const plans = (await db.rows('feePlans', 'ORDER BY id')).filter((plan) => !plan.retired && canStartAnyMonth(plan));
    const enrolled = await db.query<{ studentId: string }>('SELECT DISTINCT studentId FROM enrolments');
    return new FeePlans(
      draft,
      new Map(plans.map((plan) => [foldText(plan.name), plan])),
      new Set(enrolled.map(({ studentId }) => studentId)),
    );
  }

  enrolmentFor({ id: studentId, status, joinedOn }: Student, record: StudentRecord): Enrolment | null {
    if (!record.plan || status === 'archived' || this.settled.has(studentId)) return null;
    this.settled.add(studentId);
    const { draft } = this;
    const { ownPrice, priceReason: reason } = record;
    const plan = this.byName.get(foldText(record.plan));
    if (!plan || record.isPaused || (ownPrice && ownPrice.currency !== draft.club.currency)) {
      draft.summary.defaults.planLeftOut++;
      return null;
    }
    const fromMonth = monthOf(laterOf(joinedOn, draft.today));
    const id = enrolmentId(studentId, fromMonth);
    return draft.checked('enrolments', { id, studentId, fromMonth, planId: plan.id, ...ownPrice, reason });
  }
}

import { isDerivedId } from '@rollbook/core/ids';
import type { PromotionRecord } from '@rollbook/core/import/records';
import { addTo, compare } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { compareRanks, type HeldRank } from '@rollbook/core/promotions/history';
import type { Promotion, Rank } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import type { Belts } from './belts';
import type { Draft } from './draft';
import type { People, Person } from './people';

const stepOf = ({ studentId, toRankId, stripes }: Promotion): string => `${studentId}|${toRankId}|${stripes}`;
const entryOf = (promotion: Promotion): string => `${stepOf(promotion)}|${promotion.date}`;

/** Adds promotions and starting belts to the students' histories. */
export class Histories {
  private readonly byStudent = new Map<string, Promotion[]>();
  private readonly ids = new Set<string>();
  private readonly entries = new Set<string>();
  private readonly followed = new Set<string>();
  private readonly typedStarts = new Set<string>();
  private readonly importedStarts = new Map<string, Promotion>();
  private readonly added = new Set<Promotion>();
  /** Starting belts that count from whatever the join date turns out to be. */
  private readonly undated = new Set<Promotion>();

  constructor(
    private readonly draft: Draft,
    private readonly belts: Belts,
    known: readonly Promotion[],
  ) {
    for (const promotion of known) {
      const following = this.note(promotion);
      if (!promotion.isStart) continue;
      if (isDerivedId(promotion.id)) this.importedStarts.set(stepOf(promotion), promotion);
      else this.typedStarts.add(following);
    }
  }

  follows({ student }: Person, programmeId: string): boolean {
    return this.followed.has(`${student.id}|${programmeId}`);
  }

  /** Checks the belt that a student comes with. Null if they have one in that programme already. */
  startFor(
    person: Person,
    rank: Rank,
    given: Pick<PromotionRecord, 'stripes' | 'classesSoFar'>,
    since: Day | null,
  ): Promotion | null {
    if (this.follows(person, rank.programmeId)) return null;
    const start = this.checked(person, rank, { ...given, date: since ?? this.draft.today, isStart: true });
    if (!since) this.undated.add(start);
    return start;
  }

  add(promotion: Promotion, rank: Rank): void {
    this.belts.use(rank, promotion.stripes);
    this.note(promotion);
    this.added.add(promotion);
  }

  take(record: PromotionRecord, people: People): void {
    const { summary } = this.draft;
    const person = people.inHistory(record);
    const rank = this.belts.find(record, (programmeId) => this.follows(person, programmeId));
    if (!rank) throw new RuleError('beltLeftOut');
    const promotion = this.checked(person, rank, record);
    const { id, joinedOn } = person.student;
    const start = this.importedStarts.get(stepOf(promotion));
    if (start && !promotion.isStart && [promotion.date, joinedOn].includes(start.date)) {
      this.replaceStart(start, promotion);
    } else if (this.has(promotion) || (promotion.isStart && this.typedStarts.has(`${id}|${rank.programmeId}`))) {
      summary.alreadyThere.promotions++;
      return;
    } else if (!promotion.isStart && promotion.date < joinedOn && !isDerivedId(id)) {
      throw new RuleError('promotionBeforeJoining');
    } else this.add(promotion, rank);
    people.use(person, promotion.isStart && !person.isNew ? null : promotion.date);
    summary.adds.promotions++;
  }

  /** For when the ranks have their order and the student their join date. */
  finish({ student }: Person, joinedBefore: Day): void {
    const history = this.byStudent.get(student.id) ?? [];
    for (const entry of history) {
      if (this.undated.has(entry)) entry.date = student.joinedOn;
      else if (
        !this.added.has(entry) &&
        entry.isStart &&
        entry.date === joinedBefore &&
        student.joinedOn < entry.date
      ) {
        entry.date = student.joinedOn;
        this.draft.patch('promotions', { id: entry.id, date: entry.date });
      }
    }
    const steps = history.flatMap((entry) => {
      const rank = this.belts.rank(entry.toRankId);
      return rank ? { entry, rank, stripes: entry.stripes } : [];
    });
    steps.sort((a, b) => compare(a.entry.date, b.entry.date) || compareRanks(a, b));
    const highest = new Map<string, HeldRank>();
    for (const { entry, ...step } of steps) {
      const held = highest.get(step.rank.programmeId);
      if (!held || compareRanks(step, held) > 0) highest.set(step.rank.programmeId, step);
      const fromRankId = entry.isStart ? null : (held?.rank.id ?? null);
      if (this.added.has(entry)) this.draft.add('promotions', { ...entry, fromRankId });
    }
  }

  /** A list of students gave their present belt as a starting belt, and this is the promotion that awarded it. */
  private replaceStart(start: Promotion, promotion: Promotion): void {
    this.importedStarts.delete(stepOf(start));
    Object.assign(start, { isStart: false, date: promotion.date, note: start.note ?? promotion.note });
    this.entries.add(entryOf(start));
    this.added.add(start);
  }

  private has(promotion: Promotion): boolean {
    return this.ids.has(promotion.id) || this.entries.has(entryOf(promotion));
  }

  private checked(
    { student, isErased }: Person,
    rank: Rank,
    given: Omit<PromotionRecord, 'row' | 'firstName' | 'belt'>,
  ): Promotion {
    const { date, isStart = false } = given;
    const stripes = given.stripes ?? 0;
    if (date > this.draft.today) throw new RuleError('beltInFuture');
    return this.draft.checked('promotions', {
      id: this.draft.idFor('promotion', student.id, rank.id, stripes, isStart ? 'start' : date),
      studentId: student.id,
      toRankId: rank.id,
      stripes,
      date,
      isStart,
      classesBefore: given.classesSoFar ?? 0,
      note: isErased ? null : given.note,
    });
  }

  private note(promotion: Promotion): string {
    const following = `${promotion.studentId}|${this.belts.rank(promotion.toRankId)?.programmeId}`;
    addTo(this.byStudent, promotion.studentId, promotion);
    this.ids.add(promotion.id);
    this.entries.add(entryOf(promotion));
    this.followed.add(following);
    return following;
  }
}

import { type HeldRank, ladderOf, nextStep } from '../promotions/history';
import type { Rank } from '../tables/tables';
import { addMonthsToDay, type Day, daysBetween, yearOf } from '../time/days';
import { timeSince } from '../time/spans';

/** `near` is within a fifth of everything asked. `unknown` is when nothing is asked that the records can tell. */
export type Readiness = 'ready' | 'near' | 'notYet' | 'unknown';

/** A student's next stripe or belt, with what their present rank asks for it. */
export interface Step {
  held: HeldRank;
  next: HeldRank;
  /** A stripe counts from the latest promotion, and a belt from the day on which the present belt was given. */
  kind: 'stripe' | 'belt';
  classes: number | null;
  months: number | null;
  age: number | null;
}

export interface Requirement {
  measure: 'classes' | 'days' | 'months' | 'age';
  needed: number;
  /** Null for the age of a student with no birth date. */
  reached: number | null;
  readiness: Readiness;
}

export interface StepProgress extends Pick<Step, 'held' | 'next'> {
  readiness: Readiness;
  requirements: Requirement[];
}

export interface Training {
  since: Day;
  /** Classes, or training days where the rank counts those. */
  attended: number;
  birthDate: Day | null;
}

const DAYS_IN_YEAR = 365;

/** Undefined at the top of the ladder. */
export function stepFrom({ rank, stripes }: HeldRank, ranks: readonly Rank[]): Step | undefined {
  const held = { rank, stripes };
  const next = nextStep(held, ladderOf(ranks, rank.programmeId));
  if (!next) return undefined;
  return next.rank.id === rank.id
    ? { held, next, kind: 'stripe', classes: rank.stripeClasses, months: rank.stripeMonths, age: rank.stripeAge }
    : { held, next, kind: 'belt', classes: rank.beltClasses, months: rank.beltMonths, age: rank.beltAge };
}

function judge(missing: number, whole: number): Readiness {
  if (missing <= 0) return 'ready';
  return missing * 5 <= whole ? 'near' : 'notYet';
}

function classesRequirement(needed: number, reached: number, { countsDays }: Rank): Requirement {
  return { measure: countsDays ? 'days' : 'classes', needed, reached, readiness: judge(needed - reached, needed) };
}

function monthsRequirement(needed: number, since: Day, today: Day): Requirement {
  const { years, months } = timeSince(since, today);
  const due = addMonthsToDay(since, needed);
  const readiness = judge(daysBetween(today, due), daysBetween(since, due));
  return { measure: 'months', needed, reached: years * 12 + months, readiness };
}

/** An age is near in the last fifth of the year before it. A fifth of the age would call a child of 13 nearly 16. */
function ageRequirement(needed: number, birthDate: Day | null, { agesByYear }: Rank, today: Day): Requirement {
  if (!birthDate) return { measure: 'age', needed, reached: null, readiness: 'unknown' };
  const born = agesByYear ? `${yearOf(birthDate)}-01-01` : birthDate;
  const readiness = judge(daysBetween(today, addMonthsToDay(born, needed * 12)), DAYS_IN_YEAR);
  return { measure: 'age', needed, reached: timeSince(born, today).years, readiness };
}

/** The weakest requirement decides. Someone whose age is asked and not known is at best near. */
function readinessOf(requirements: readonly Requirement[]): Readiness {
  const areAll = (wanted: Readiness): boolean => requirements.every(({ readiness }) => readiness === wanted);
  if (areAll('unknown')) return 'unknown';
  if (areAll('ready')) return 'ready';
  return requirements.some(({ readiness }) => readiness === 'notYet') ? 'notYet' : 'near';
}

export function progressToward(
  { held, next, classes, months, age }: Step,
  training: Training,
  today: Day,
): StepProgress {
  const requirements: Requirement[] = [];
  if (classes) requirements.push(classesRequirement(classes, training.attended, held.rank));
  if (months) requirements.push(monthsRequirement(months, training.since, today));
  if (age) requirements.push(ageRequirement(age, training.birthDate, held.rank, today));
  return { held, next, requirements, readiness: readinessOf(requirements) };
}

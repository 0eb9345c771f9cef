import type { Time, Weekday } from '../time/days';
import type { GroupName, ProgrammeName } from './academy';
import { CLUB_SIZES, type ClubSize } from './sizes';

export interface StandingClass {
  title: string;
  weekdays: Weekday[];
  startTime: Time;
  endTime: Time;
  location: string;
  groups: GroupName[];
  programme: ProgrammeName;
  /** It was dropped from the timetable half way through the club's history. */
  hasEnded?: boolean;
}

type Audience = Pick<StandingClass, 'groups' | 'programme'>;
const BEGINNERS: Audience = { groups: ['Beginners'], programme: 'Adults' };
const ADVANCED: Audience = { groups: ['Advanced'], programme: 'Adults' };
const ADULTS: Audience = { groups: ['Beginners', 'Advanced'], programme: 'Adults' };
const TEAM: Audience = { groups: ['Competition team'], programme: 'Adults' };
const LITTLE_KIDS: Audience = { groups: ['Little kids'], programme: 'Kids' };
const JUNIORS: Audience = { groups: ['Juniors'], programme: 'Kids' };
const KIDS: Audience = { groups: ['Little kids', 'Juniors'], programme: 'Kids' };

export const MAIN_MAT = 'Main mat';
const UPSTAIRS = 'Upstairs mat';

const weekly = (
  title: string,
  audience: Audience,
  weekdays: Weekday[],
  startTime: Time,
  endTime: Time,
  location = MAIN_MAT,
): StandingClass => ({ title, ...audience, weekdays, startTime, endTime, location });

/** What each size adds to the one before: 9, 17 and 57 classes a week. */
const ADDED_CLASSES: Record<ClubSize, StandingClass[]> = {
  small: [
    weekly('Fundamentals', ADULTS, [1, 3], '18:30', '19:30'),
    weekly('No-gi', ADULTS, [5], '18:30', '19:45'),
    weekly('Kids BJJ', KIDS, [2, 4], '17:00', '18:00'),
    weekly('Kids BJJ', KIDS, [6], '10:00', '11:00'),
    weekly('All levels', ADULTS, [2, 4], '19:30', '20:45'),
    weekly('Open mat', ADULTS, [7], '11:00', '13:00'),
  ],
  typical: [
    weekly('Advanced gi', ADVANCED, [1, 3], '19:45', '21:15'),
    weekly('Beginners', BEGINNERS, [2, 4], '18:15', '19:15'),
    weekly('Juniors', JUNIORS, [1, 5], '17:15', '18:15'),
    weekly('Little kids', LITTLE_KIDS, [3], '16:30', '17:15'),
    weekly('Sparring', ADULTS, [6], '11:30', '13:00'),
    { ...weekly('Wrestling for BJJ', ADULTS, [6], '13:30', '14:30'), hasEnded: true },
  ],
  large: [
    weekly('Early gi', ADULTS, [1, 3, 5], '06:45', '07:45'),
    weekly('Early no-gi', ADULTS, [2, 4], '06:45', '07:45'),
    weekly('Morning drills', ADVANCED, [1, 3, 5], '10:00', '11:00'),
    weekly('Saturday gi', ADULTS, [6], '08:30', '09:45'),
    weekly('Saturday no-gi', ADULTS, [6], '13:00', '14:15', UPSTAIRS),
    weekly('Lunchtime gi', ADULTS, [1, 3, 5], '12:30', '13:30'),
    weekly('Lunchtime no-gi', ADULTS, [2, 4], '12:30', '13:30'),
    weekly('Little kids', LITTLE_KIDS, [1, 5], '16:15', '17:00', UPSTAIRS),
    weekly('Little kids games', LITTLE_KIDS, [6, 7], '09:00', '09:45', UPSTAIRS),
    weekly('Juniors no-gi', JUNIORS, [2, 3, 4], '16:45', '17:45', UPSTAIRS),
    weekly('Juniors sparring', JUNIORS, [6, 7], '10:00', '11:00', UPSTAIRS),
    weekly('First steps', BEGINNERS, [1, 3, 5], '18:00', '19:00', UPSTAIRS),
    weekly('Takedowns', ADVANCED, [2, 4], '18:00', '19:00', UPSTAIRS),
    weekly('Beginners no-gi', BEGINNERS, [1, 3, 5], '19:30', '20:30', UPSTAIRS),
    weekly('Competition rounds', TEAM, [2, 4], '19:30', '21:00', UPSTAIRS),
    weekly('Late sparring', ADVANCED, [2, 4, 5], '21:00', '22:00'),
    weekly('Weekend fundamentals', ADULTS, [6, 7], '11:30', '12:30', UPSTAIRS),
    weekly('Leg locks', ADVANCED, [7], '13:00', '14:00', UPSTAIRS),
  ],
  tenfold: [],
};

export const timetableOf = (size: ClubSize): StandingClass[] =>
  CLUB_SIZES.slice(0, CLUB_SIZES.indexOf(size) + 1).flatMap((smaller) => ADDED_CLASSES[smaller]);

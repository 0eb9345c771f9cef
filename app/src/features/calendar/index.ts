export { CalendarScreen } from './calendar-screen';
export { TodaysClasses } from './todays-classes';

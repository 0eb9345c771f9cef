export { NewClosureScreen as default } from '../../../../features/timetable';

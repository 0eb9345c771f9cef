export { EditClosureScreen as default } from '../../../../features/timetable';

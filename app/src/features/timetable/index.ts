export { ClosureRow } from './closure-row';
export { EditClosureScreen, NewClosureScreen } from './closure-screens';
export { TimetableScreen } from './timetable-screen';

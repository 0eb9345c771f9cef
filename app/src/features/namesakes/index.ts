export { NamesakesProvider, useStudentName } from './student-names';

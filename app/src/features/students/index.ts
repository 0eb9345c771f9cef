export { DirectoryProvider } from './directory';
export { EditStudentScreen } from './edit-student-screen';
export { NewStudentScreen } from './new-student-screen';
export { StudentScreen } from './student-screen';
export { StudentsScreen } from './students-screen';

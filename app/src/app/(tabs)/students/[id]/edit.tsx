export { EditStudentScreen as default } from '../../../../features/students';

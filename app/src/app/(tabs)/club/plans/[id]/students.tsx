export { PickStudentsScreen as default } from '../../../../../features/plans';

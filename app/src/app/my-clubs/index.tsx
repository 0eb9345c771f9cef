export { ClubPickerScreen as default } from '../../features/club';

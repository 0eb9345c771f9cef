export { ClubScreen as default } from '../../../features/settings';

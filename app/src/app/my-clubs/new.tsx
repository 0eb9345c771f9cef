export { CreateClubScreen as default } from '../../features/settings';

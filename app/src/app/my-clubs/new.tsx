export { CreateClubScreen as default } from '../../features/club';

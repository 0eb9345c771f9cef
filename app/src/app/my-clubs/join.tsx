export { JoinClubScreen as default } from '../../features/club';

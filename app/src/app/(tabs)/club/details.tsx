export { ClubDetailsScreen as default } from '../../../features/settings';

export { InviteScreen as default } from '../features/club';

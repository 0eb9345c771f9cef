export { NewSessionScreen as default } from '../../../features/sessions';

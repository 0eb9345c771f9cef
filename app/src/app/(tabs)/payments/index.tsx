export { PaymentsTab as default } from '../../../features/dues';

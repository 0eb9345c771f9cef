export { NewRefundScreen as default } from '../../../features/payments';

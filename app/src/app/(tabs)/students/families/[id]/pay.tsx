export { FamilyPaymentScreen as default } from '../../../../../features/families';

export { FamilyPaymentScreen } from './family-payment-screen';
export { FamilyScreen } from './family-screen';
export { StudentFamily } from './student-family';

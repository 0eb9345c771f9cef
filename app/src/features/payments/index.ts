export { EditPaymentScreen } from './edit-payment-screen';
export { MethodField } from './method-field';
export { NewPaymentScreen } from './new-payment-screen';
export { NewRefundScreen } from './new-refund-screen';
export { PaymentsPage } from './payments-page';
export { PaymentsScreen } from './payments-screen';
export { StudentPayments } from './student-payments';

export { BalanceStatus } from './balance-status';
export { EditPaymentScreen } from './edit-payment-screen';
export { NewPaymentScreen } from './new-payment-screen';
export { PaymentsScreen } from './payments-screen';
export { StudentPayments } from './student-payments';

export { DropInButton } from './drop-in-button';
export { FeeMarkButton } from './fee-mark-button';
export { PaymentsTab } from './payments-tab';
export { StudentFeeDialog } from './student-fee-dialog';
export { useFeeMarks } from './use-fee-marks';

export { BalanceStatus } from './balance-status';
export { StandingTag } from './standing-tag';
export { StudentLedger } from './student-ledger';
export { useStandingText } from './use-standing-text';

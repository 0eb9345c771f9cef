export { RollScreen } from './roll-screen';
export { useClassNow } from './use-roll-target';

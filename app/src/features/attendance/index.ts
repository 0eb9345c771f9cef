export { RollScreen } from './roll-screen';

export { RollScreen as default } from '../../../../features/attendance';

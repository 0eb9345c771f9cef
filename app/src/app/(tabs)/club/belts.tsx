export { BeltsScreen as default } from '../../../features/belts';

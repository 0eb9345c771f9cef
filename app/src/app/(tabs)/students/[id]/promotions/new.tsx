export { PromoteScreen as default } from '../../../../../features/promotions';

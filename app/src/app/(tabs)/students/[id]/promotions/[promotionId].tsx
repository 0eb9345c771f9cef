export { CorrectPromotionScreen as default } from '../../../../../features/promotions';

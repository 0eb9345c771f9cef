export { CorrectPromotionScreen, PromoteScreen } from './editor-screens';
export { NoRanks } from './no-ranks';
export { PromotionList } from './promotion-list';
export { RankCards } from './rank-cards';
export { StartingBeltFields } from './starting-belt-fields';
export { useRankName } from './use-rank-name';
export { useRequirementText } from './use-requirement-text';

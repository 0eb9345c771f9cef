export { NewRankScreen as default } from '../../../../features/belts';

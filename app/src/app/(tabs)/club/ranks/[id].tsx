export { EditRankScreen as default } from '../../../../features/belts';

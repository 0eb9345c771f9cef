export { NewProgrammeScreen as default } from '../../../../features/belts';

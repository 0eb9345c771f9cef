export { EditProgrammeScreen as default } from '../../../../features/belts';

export { BeltsScreen } from './belts-screen';
export { MissedRanksBanner } from './missed-ranks-banner';
export { EditProgrammeScreen, NewProgrammeScreen } from './programme-editor';
export { EditRankScreen, NewRankScreen } from './rank-editor';
export { TemplateField, templateChoice } from './template-choice';

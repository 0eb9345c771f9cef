export { VisitorScreen as default } from '../../../../features/visitors';

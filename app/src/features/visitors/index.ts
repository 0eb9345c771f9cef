export { useVisitorCount } from './use-visitor-count';
export { VisitorScreen } from './visitor-screen';
export { VisitorsScreen } from './visitors-screen';

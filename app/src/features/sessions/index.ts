export { EditSessionScreen, NewSessionScreen } from './editor-screens';
export { RepeatSummary } from './repeat-summary';
export { SessionGone } from './session-gone';
export { SessionScreen } from './session-screen';
export { KIND_ICONS, StandingTag } from './session-tags';
export { StatusOffer } from './status-offer';

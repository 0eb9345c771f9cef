export { EditSessionScreen, NewSessionScreen } from './editor-screens';
export { SessionGone } from './session-gone';
export { SessionScreen } from './session-screen';
export { KIND_ICONS, StandingTag } from './session-tags';
export { StatusOffer } from './status-offer';

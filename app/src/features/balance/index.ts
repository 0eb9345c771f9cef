export { StandingTag } from './standing-tag';
export { useStandingText } from './use-standing-text';

export { GradingScreen } from './grading-screen';
export { useGradingCount } from './use-grading-count';

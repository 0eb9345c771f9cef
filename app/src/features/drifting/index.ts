export { DriftingScreen } from './drifting-screen';
export { useDriftingCount } from './use-drifting-count';

export { DriftingScreen as default } from '../../../features/drifting';

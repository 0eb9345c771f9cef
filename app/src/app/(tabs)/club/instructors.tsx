export { InstructorsScreen as default } from '../../../features/instructors';

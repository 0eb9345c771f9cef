export { DeleteClubSection } from './delete-club-section';
export { InstructorsScreen } from './instructors-screen';
export { InstructorsSection } from './instructors-section';
export { LeaveClubSection } from './leave-club-section';
export { useOpenClub } from './use-open-club';

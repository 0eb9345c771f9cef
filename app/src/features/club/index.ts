export { useClub } from './club-context';
export { ClubPickerScreen } from './club-picker-screen';
export { ClubProvider } from './club-provider';
export { CreateClubScreen } from './create-club-screen';
export { WithDeletionNotice } from './deletion-notice';
export { JoinClubScreen } from './join-club-screen';
export { useClubQuery, useClubSnapshot } from './use-club-query';

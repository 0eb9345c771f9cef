export { useClub } from './club-context';
export { ClubPickerScreen } from './club-picker-screen';
export { ClubProvider } from './club-provider';
export { WithDeletionNotice } from './deletion-notice';
export { InviteScreen, JoinClubScreen } from './join-club-screen';
export { OwnerOnly, OwnersRow } from './owner-only';
export { ReachStrip } from './reach-strip';
export { useClubQuery, useClubSnapshot, useDeviceQuery } from './use-club-query';
export { useLikelyName, YourNameField } from './your-name-field';

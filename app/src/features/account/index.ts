export { AccountRow, AccountScreen } from './account-screen';
export { DeviceContext, useDevice, useDeviceState } from './device-context';
export { RestoreRow } from './restore-row';
export { SignInScreen } from './sign-in-screen';
export { SignOutRow } from './sign-out-row';

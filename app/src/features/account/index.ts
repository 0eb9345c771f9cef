export { DeviceContext, useDevice, useDeviceState } from './device-context';
export { PasskeysRow, PasskeysScreen } from './passkeys-screen';
export { SignInScreen } from './sign-in-screen';
export { SignOutRow } from './sign-out-row';

export { CrashScreen, NotFoundScreen } from './notice-screens';
export { RootLayout } from './root-layout';
export { launchEarly } from './start-launch';

export { CrashScreen, NotFoundScreen } from './notice-screens';
export { RootLayout } from './root-layout';

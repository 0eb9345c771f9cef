import Constants from 'expo-constants';

/** Differs from one build of the app to the next. app.config.ts sets it. */
export const BUILD: string = String(Constants.expoConfig?.extra?.builtAt);

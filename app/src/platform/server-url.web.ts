/** The server serves the app too. Only in development does the page come from elsewhere. */
export const SERVER_URL: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;

export const CAN_CHANGE_SERVER: boolean = false;

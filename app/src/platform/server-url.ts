const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

/** Empty in a build that asks for its server. */
export const SERVER_URL: string = builtIn ? new URL(builtIn).origin : '';

export const CAN_CHANGE_SERVER: boolean = true;

export const INVITE_PATH = '/join';

/** The code follows a `#`, which a browser sends to no server, so it reaches no proxy's log. */
export const inviteLink = (publicUrl: string, code: string): string =>
  new URL(`${INVITE_PATH}#${code}`, publicUrl).href;

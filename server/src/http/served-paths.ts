// The service worker's build and the development proxy read these too.

/** Paths that belong to the HTTP interface, and so are never a screen. */
export const INTERFACE_PATH = /^\/(auth|clubs|feeds|invites|sync|health|\.well-known)(\/|\?|$)/;

/** In the name of a file that Expo named by its content, which therefore never changes. */
export const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** How the app gets onto the home screen: by the browser's own prompt, by Safari's steps, or from a browser's menu. */
export type Installing = { by: 'prompt'; prompt(): void } | { by: 'safari' | 'menu' };

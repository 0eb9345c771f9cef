import type { ReactNode } from 'react';

/** Only a browser has a title to set. */
export const DocumentTitle = (_props: { title: string }): ReactNode => null;

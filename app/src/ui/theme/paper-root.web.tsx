import type { PropsWithChildren, ReactNode } from 'react';

/** Browsers have pickers of their own, so their launch is spared Paper's provider. */
export const PaperRoot = ({ children }: PropsWithChildren): ReactNode => children;

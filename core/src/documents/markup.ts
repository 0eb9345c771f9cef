import { html } from 'hono/html';

/** What the `html` tag makes. Inside that tag it stays markup, and any plain string is escaped. */
export type Markup = ReturnType<typeof html>;
export type Content = Markup | string | null | false | readonly Content[];

/** Text that a user typed, set apart so that an Arabic name does not reorder what stands beside it. */
export const typed = (text: string): Markup => html`<bdi>${text}</bdi>`;

export const aside = (content: Content): Markup => html`<span class="aside">${content}</span>`;

export const tag = (label: string): Markup => html` <span class="tag">${label}</span>`;

export const lines = (items: readonly Content[]): Markup[] => items.map((item) => html`<div>${item}</div>`);

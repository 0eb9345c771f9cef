import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const PRESSED_BY_SPACE: readonly PressableProps['role'][] = [
  'checkbox',
  'radio',
  'switch',
  'tab',
  'combobox',
  'menuitem',
];
const GROUP = '[role="radiogroup"], [role="tablist"], [role="menu"]';
const MEMBER = '[role="radio"], [role="tab"], [role="menuitem"]';
const CHOSEN = '[aria-checked="true"], [aria-selected="true"]';

const membersOf = (group: Element | null): HTMLElement[] => [...(group?.querySelectorAll<HTMLElement>(MEMBER) ?? [])];

function memberAfter(key: string, member: HTMLElement): HTMLElement | undefined {
  const members = membersOf(member.closest(GROUP));
  const index = members.indexOf(member);
  const [before, after] = [index - 1, (index + 1) % members.length];
  const next = { ArrowLeft: before, ArrowUp: before, ArrowRight: after, ArrowDown: after, Home: 0, End: -1 }[key];
  return next === undefined ? undefined : members.at(next);
}

// Tab stops once in a group: at the focused member, the chosen one or the first.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    for (const members of [...document.querySelectorAll(GROUP)].map(membersOf)) {
      const first = (selector: string): HTMLElement | undefined => members.find((member) => member.matches(selector));
      const stop = first(':focus') ?? first(CHOSEN) ?? members[0];
      for (const member of members) member.tabIndex = member === stop ? 0 : -1;
    }
  },
  true,
);

/** React Native for Web lets Space press only buttons, and knows no arrows. */
export function keyProps(role: PressableProps['role'], press: () => void, isFinal = false): object {
  if (!PRESSED_BY_SPACE.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.target !== event.currentTarget || event.altKey || event.metaKey) return;
      const next = memberAfter(event.key, event.currentTarget);
      if (!next && event.key !== ' ') return;
      event.preventDefault();
      next?.focus();
      if (role === 'radio' && !isFinal) next?.click();
      if (!next && !event.repeat) press();
    },
  };
}

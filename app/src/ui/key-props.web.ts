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

/** React Native for Web lets Space press only buttons. */
export function keyProps(role: PressableProps['role'], press: () => void): object {
  if (!PRESSED_BY_SPACE.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

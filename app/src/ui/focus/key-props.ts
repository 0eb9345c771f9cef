import type { PressableProps } from 'react-native';

/** Phones activate every role from a keyboard by themselves. */
export const keyProps = (_role: PressableProps['role'], _press: () => void, _isFinal?: boolean): object => ({});

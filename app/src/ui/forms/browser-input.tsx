import { ALL_TIME } from '@rollbook/core/time/days';
import type { FormEvent, ReactElement } from 'react';
import { useFontScale } from '../theme/font-scale';
import { DARK } from '../theme/tokens';
import { TYPE } from '../theme/type';
import { useColors } from '../theme/use-colors';
import { boxStyle } from './box-style';
import type { Binding } from './field';
import { useSubmit } from './form';

/** The browser reports a half-typed date as empty. This stands for it, so that it is refused and not dropped. */
const UNFINISHED = 'unfinished';

/** The face that React Native for Web gives every other text. */
const PLATFORM_FACE = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own date or time input, whose values are already our `Day` and `Time`. */
export function BrowserInput({
  type,
  value,
  onChange,
  focusRef,
  aria,
}: Binding<string> & { type: 'date' | 'time' }): ReactElement {
  const colors = useColors();
  const scheme = useColors() === DARK ? 'dark' : 'light';
  const submit = useSubmit();
  const scale = useFontScale();
  function read({ currentTarget: input }: FormEvent<HTMLInputElement>): void {
    const entered = input.validity.badInput ? UNFINISHED : input.value || null;
    if (entered !== value) onChange(entered);
  }
  return (
    <input
      ref={focusRef}
      type={type}
      value={value === UNFINISHED ? '' : (value ?? '')}
      {...(type === 'date' && { min: ALL_TIME.from, max: ALL_TIME.to })}
      {...aria}
      onChange={read}
      onKeyUp={read}
      onBlur={read}
      onKeyDown={(event) => event.key === 'Enter' && submit?.()}
      style={{
        ...boxStyle(colors, aria['aria-invalid']),
        boxSizing: 'border-box',
        width: '100%',
        appearance: 'none',
        fontFamily: PLATFORM_FACE,
        fontSize: TYPE.body.fontSize * scale,
        color: value ? colors.ink : colors.muted,
        colorScheme: scheme,
      }}
    />
  );
}

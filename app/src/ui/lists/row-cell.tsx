import type { ReactElement } from 'react';
import { Text } from '../text';

/** One of a row's details, in a column of its own. It keeps its width when empty, so that the columns line up. */
export function RowCell({ text, width }: { text: string | null | undefined; width: number }): ReactElement {
  return (
    <Text tone="muted" numberOfLines={2} style={{ width }}>
      {text}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { TARGET } from '../../ui/theme/tokens';

/** Stands in a footer in place of its button. */
export function Progress({ label, share }: { label: string; share?: number }): ReactElement {
  return (
    <Column gap="sm" style={{ minHeight: TARGET, justifyContent: 'center' }}>
      <Text tone="muted">{label}</Text>
      <ProgressBar label={label} progress={share} />
    </Column>
  );
}

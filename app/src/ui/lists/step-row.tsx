import type { ComponentProps, ReactElement } from 'react';
import { ProgressBar } from '../feedback/progress-bar';
import { useBusyAttempt } from '../feedback/use-busy-attempt';
import { ListRow } from './list-row';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  /** Takes the subtitle's place while the step runs. */
  busyText: string;
  step(): Promise<unknown>;
}

/** A row whose press waits for the server. It shows that it is busy, and a failure in a toast. */
export function StepRow({ busyText, step, subtitle, ...row }: Props): ReactElement {
  const [busy, attempt] = useBusyAttempt();
  return (
    <>
      <ListRow {...row} subtitle={busy ? busyText : subtitle} onPress={() => !busy && attempt(step)} />
      {busy && <ProgressBar label={busyText} />}
    </>
  );
}

import { type ComponentProps, type ReactElement, useState } from 'react';
import { ProgressBar } from '../feedback/progress-bar';
import { useAttempt } from '../feedback/use-attempt';
import { ListRow } from './list-row';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  /** Takes the subtitle's place while the step runs. */
  busyText: string;
  step(): Promise<unknown>;
}

/** A row whose press waits for the server. It shows that it is busy, and a failure in a toast. */
export function StepRow({ busyText, step, subtitle, ...row }: Props): ReactElement {
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  async function press(): Promise<void> {
    if (busy) return;
    setBusy(true);
    await attempt(step);
    setBusy(false);
  }
  return (
    <>
      <ListRow {...row} subtitle={busy ? busyText : subtitle} onPress={press} />
      {busy && <ProgressBar label={busyText} />}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../buttons';
import { Banner } from '../feedback/banner';
import { ProgressBar } from '../feedback/progress-bar';
import { useAttempt } from '../feedback/use-attempt';
import type { Fetched } from '../feedback/use-fetched';
import { Section } from '../layout/section';
import { Text } from '../text';

interface Props<Item> {
  title?: string;
  note?: string;
  emptyText: string;
  fetched: Fetched<Item>;
  row(item: Item): ReactElement;
}

export function FetchedSection<Item>({ emptyText, fetched, row, ...words }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { items, error, refresh } = fetched;
  return (
    <Section {...words} padded={!items?.length}>
      {items?.map(row)}
      {items?.length === 0 && <Text tone="muted">{emptyText}</Text>}
      {!items && !error && <ProgressBar label={t('common.fetching')} />}
      {!!error && (
        <Banner tone="caution" message={problemText(error)} action={{ label: t('common.retry'), onPress: refresh }} />
      )}
    </Section>
  );
}

interface ChangeProps {
  kind?: 'primary' | 'quiet';
  label: string;
  'aria-label'?: string;
  change(): Promise<void>;
  onChanged(): Promise<void>;
}

/** Changes such a list on the server, and stays busy until the list shows it. */
export function ChangeButton({ change, onChanged, kind = 'quiet', ...labels }: ChangeProps): ReactElement {
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  async function press(): Promise<void> {
    setBusy(true);
    await attempt(change);
    await onChanged();
    setBusy(false);
  }
  return <Button kind={kind} {...labels} busy={busy} onPress={press} />;
}

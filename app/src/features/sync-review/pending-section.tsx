import { firstPendingEntries } from '@rollbook/client/sync/kept-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useDeviceQuery } from '../club';
import { useRowWords } from '../sync';

const MOST_LISTED = 50;

export function PendingSection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeEntry } = useRowWords();
  const pending = useDeviceQuery(firstPendingEntries, MOST_LISTED);
  if (!pending) return null;
  const more = pending.total - pending.entries.length;
  return (
    <Section
      title={t('sync.waiting.title')}
      note={more > 0 ? t('sync.waiting.more', { more: format.number(more) }) : undefined}
    >
      {pending.total === 0 && <ListRow tone="muted" title={t('sync.waiting.none')} />}
      {pending.entries.map((entry) => {
        const { title, details } = describeEntry(entry);
        return <ListRow key={entry.table + entry.row.id} title={title} subtitle={details} />;
      })}
    </Section>
  );
}

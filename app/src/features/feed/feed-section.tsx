import { currentFeed, publishFeed, stopFeed } from '@rollbook/client/feed/feed';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { Banner } from '../../ui/feedback/banner';
import { useConfirm } from '../../ui/feedback/confirm';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useFetched } from '../../ui/feedback/use-fetched';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { ChangeButton } from '../../ui/lists/fetched-section';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import { useOpenClub } from '../instructors';
import { FeedAddress } from './feed-address';

export function FeedSection(): ReactNode {
  const { role, reach } = useClub();
  return role === 'owner' && reach === 'server' && <OwnersFeed />;
}

function OwnersFeed(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const confirm = useConfirm();
  const problemText = useProblemText();
  const { items, error, refresh } = useFetched(
    useCallback(() => currentFeed(open).then((feed) => (feed ? [feed] : [])), [open]),
  );
  const feed = items?.[0];

  function revokingButton(kind: 'replace' | 'stop', revoke: typeof stopFeed): ReactElement {
    const label = t(`feed.${kind}.label`);
    const question = { title: t(`feed.${kind}.title`), message: t(`feed.${kind}.message`), confirmLabel: label };
    async function change(): Promise<void> {
      if (await confirm({ ...question, danger: true })) await revoke(open);
    }
    return <ChangeButton label={label} change={change} onChanged={refresh} />;
  }

  return (
    <Section title={t('feed.title')} note={items && t('feed.note')} padded>
      {!items && !error && <ProgressBar label={t('common.fetching')} />}
      {!!error && (
        <Banner tone="caution" message={problemText(error)} action={{ label: t('common.retry'), onPress: refresh }} />
      )}
      {items && !feed && (
        <>
          <Text tone="muted">{t('feed.none')}</Text>
          <ChangeButton label={t('feed.publish')} change={() => publishFeed(open)} onChanged={refresh} />
        </>
      )}
      {feed && (
        <>
          <FeedAddress url={feed.url} />
          <Row wrap style={{ justifyContent: 'center' }}>
            {revokingButton('replace', publishFeed)}
            {revokingButton('stop', stopFeed)}
          </Row>
        </>
      )}
    </Section>
  );
}

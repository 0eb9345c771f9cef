import { applyNotice, discardNotice } from '@rollbook/client/sync/fixes';
import type { Review } from '@rollbook/client/sync/set-aside';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useBusyAttempt } from '../../ui/feedback/use-busy-attempt';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/use-colors';
import { useClub } from '../club';
import { FixDialog } from './fix-dialog';
import { useReviewWords } from './use-review-words';

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const { rule } = useColors();
  const toast = useToast();
  const undoable = useUndoable();
  const [busy, attempt] = useBusyAttempt();
  const { title, details, reason, standing } = useReviewWords(review);
  const [isFixing, setFixing] = useState(false);
  const { notice, fixes, current } = review;
  // Where nothing was wrong with the entry itself, there is nothing to ask.
  const isOneStep = notice.kind !== 'setAside' && fixes[0]?.kind === 'apply';

  async function apply(): Promise<void> {
    await applyNotice(store, notice.id);
    toast(t('sync.fix.done'));
  }

  const discard = (): Promise<void> => undoable(() => discardNotice(store, notice), t('sync.review.discarded'));

  return (
    <Column padded gap="sm" role="group" aria-label={title} style={[styles.row, { borderColor: rule }]}>
      <Column>
        <Text variant="strong" selectable>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="small" selectable>
            {details}
          </Text>
        )}
      </Column>
      {standing && (
        <Text variant="small" tone="muted">
          {t('sync.review.standing', { standing })}
        </Text>
      )}
      <Text variant="small" tone="caution">
        {reason}
      </Text>
      <Row wrap style={styles.actions}>
        <Button kind="quiet" label={t('sync.review.discard')} onPress={discard} />
        {isOneStep ? (
          <Button
            label={t(current ? 'sync.review.use' : 'sync.review.restore')}
            busy={busy}
            onPress={() => attempt(apply)}
          />
        ) : (
          fixes.length > 0 && <Button label={t('sync.review.fix')} onPress={() => setFixing(true)} />
        )}
      </Row>
      {isFixing && <FixDialog review={review} onClose={() => setFixing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  actions: { justifyContent: 'flex-end' },
});

import type { Deleted } from '@rollbook/client/deleted/queries';
import { restoreDeleted } from '@rollbook/client/deleted/restore';
import type { Payment } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useBusyAttempt } from '../../ui/feedback/use-busy-attempt';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { useRowWords } from '../sync';

export function DeletedRow({ deleted, mayRestore }: { deleted: Deleted; mayRestore: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useClub();
  const { describeRow } = useRowWords();
  const toast = useToast();
  const [busy, attempt] = useBusyAttempt();
  const { along, waitsFor } = deleted;
  const row = describeRow(deleted);
  // Only their day tells one student's monthly payments apart.
  const paidOn = deleted.table === 'payments' && format.day((deleted.row as Payment).paidOn);
  const history = format.list(
    (['visits', 'payments'] as const).flatMap((key) => (along[key] ? t(`deleted.${key}`, { count: along[key] }) : [])),
  );

  async function restore(): Promise<void> {
    await restoreDeleted(store, deleted.table, deleted.row.id);
    toast(t('deleted.restored', { row }));
  }

  return (
    <View role="group" aria-label={row} style={[useRowStyle(), styles.row]}>
      <View style={styles.words}>
        <Text variant="strong">{row}</Text>
        {paidOn && <Text variant="small">{paidOn}</Text>}
        <Text variant="small" tone="muted">
          {t('deleted.when', { moment: format.moment(deleted.removedAt) })}
        </Text>
        {history !== '' && (
          <Text variant="small" tone="muted">
            {t('deleted.along', { history })}
          </Text>
        )}
        {waitsFor && (
          <Text variant="small" tone="caution">
            {t('deleted.waitsFor', { row: describeRow(waitsFor) })}
          </Text>
        )}
      </View>
      {mayRestore && !waitsFor && (
        <Button
          kind="quiet"
          label={t('deleted.restore')}
          aria-label={t('deleted.restoreRow', { row })}
          busy={busy}
          onPress={() => attempt(restore)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md }, words: { flex: 1 } });

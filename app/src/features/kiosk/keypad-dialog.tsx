import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, ROW_HEIGHT, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';

const KEYS = [...'1234567890'];

interface Props {
  title: string;
  message: string;
  mostDigits: number;
  submitLabel: string;
  /** What it throws is shown, and the keys start over. */
  onSubmit(digits: string): unknown;
  onClose(): void;
  /** Stands under the keys. */
  children?: ReactNode;
}

/** Keys of our own, because a browser offers to remember a password field and would fill it in for a student. */
export function KeypadDialog({
  title,
  message,
  mostDigits,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const problemText = useProblemText();
  const [digits, setDigits] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function submit(): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    try {
      await onSubmit(digits);
    } catch (error) {
      setFailure(problemText(error));
    }
    setDigits('');
    setBusy(false);
  }

  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={submitLabel} busy={busy} disabled={digits === ''} onPress={submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text tone="muted">{message}</Text>
      <View style={styles.entry}>
        {failure && digits === '' ? (
          <Banner tone="accent" message={failure} />
        ) : (
          <View
            accessible
            role="status"
            aria-label={t('kiosk.keys.typed', { count: digits.length })}
            style={[styles.dots, { borderColor: colors.outline }]}
          >
            <Text variant="heading" align="center" style={styles.spaced}>
              {'●'.repeat(digits.length)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.keys}>
        {KEYS.map((digit) => (
          <Touchable
            key={digit}
            style={[styles.key, { backgroundColor: colors.soft.muted }]}
            onPress={() => setDigits((typed) => (typed + digit).slice(0, mostDigits))}
          >
            <Text variant="title">{digit}</Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('kiosk.keys.erase')}
          style={styles.key}
          onPress={() => setDigits((typed) => typed.slice(0, -1))}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
      </View>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // As tall as a message, so that the keys do not move under the finger when one comes or goes.
  entry: { minHeight: 64, justifyContent: 'center' },
  dots: { minHeight: 40, justifyContent: 'center', borderBottomWidth: 1 },
  spaced: { letterSpacing: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: '2%', rowGap: space.sm },
  key: { width: '31.9%', minHeight: ROW_HEIGHT, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});

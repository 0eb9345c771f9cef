import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/buttons';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/text';
import { RADIUS, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import type { Answer } from './use-check-in';

const ICONS = { good: CircleCheck, muted: Pointer, accent: CircleAlert };

/** It is always there, so that no answer pushes the names about. */
export function AnswerBar({ answer }: { answer: Answer | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  useAnnouncement(answer?.headline);
  const { tone, headline, detail, onTakeBack }: Answer = answer ?? {
    tone: 'muted',
    headline: t('kiosk.prompt'),
    detail: t('kiosk.notListed'),
  };
  return (
    <Row gap="md" style={[styles.bar, { backgroundColor: colors.soft[tone] }]}>
      {isWide && <Icon icon={ICONS[tone]} tone={tone} size={40} />}
      <View role="status" style={styles.words}>
        <Text variant={isWide ? 'title' : 'heading'}>{headline}</Text>
        <Text variant={isWide ? 'body' : 'small'} tone="muted">
          {detail}
        </Text>
      </View>
      {onTakeBack && <Button kind="secondary" label={t('kiosk.answer.takeBack')} onPress={onTakeBack} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 88, paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: RADIUS },
  words: { flex: 1 },
});

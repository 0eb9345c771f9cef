import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons';
import { Text } from '../text';
import { space } from '../theme/tokens';
import { Row } from './stack';
import { useGoBack } from './use-go-back';
import { useIsLargeText } from './use-is-cramped';
import { useIsWide } from './use-is-wide';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when nothing lies behind the screen. */
  back?: Href;
  actions?: ReactNode;
  /** For a short title beside a worded button, which moves under it where both do not fit. */
  keepsWordsWhole?: boolean;
}

function BackButton({ fallback }: { fallback: Href }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.back}>
      <IconButton label={t('common.back')} icon={ArrowLeft} onPress={useGoBack(fallback)} />
    </View>
  );
}

export function Header({ title, subtitle, back, actions, keepsWordsWhole }: HeaderProps): ReactElement {
  const isWide = useIsWide();
  // Beside the actions, a large title would break in the middle of its words.
  const isStacked = useIsLargeText() && !isWide;
  return (
    <Row wrap={isStacked || keepsWordsWhole} style={[styles.header, isWide && styles.wide]}>
      {back && <BackButton fallback={back} />}
      <View style={[keepsWordsWhole ? styles.wholeTitles : styles.titles, isStacked && styles.stackedTitles]}>
        <Text variant={back && !isWide ? 'heading' : 'title'} level={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && (
        <Row wrap style={isStacked || keepsWordsWhole ? styles.stackedActions : styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, alignContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
  wide: { minHeight: 96, paddingTop: space.lg, paddingBottom: space.md },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  titles: { flex: 1 },
  wholeTitles: { flexGrow: 1, flexShrink: 1 },
  stackedTitles: { minWidth: '80%' },
  stackedActions: { maxWidth: '100%' },
  actions: { maxWidth: '60%', justifyContent: 'flex-end' },
});

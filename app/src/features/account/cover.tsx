import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PROPS } from '../../ui/focus/focus';
import { DocumentTitle } from '../../ui/layout/document-title';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/text';
import { LIGHT, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { RollDrawing } from './roll-drawing';

const LEAST_HEIGHT_FOR_DRAWING = 600;

/** The book's red cover, with a form under it or, from tablet width, beside it. */
export function Cover({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { ground } = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().height >= LEAST_HEIGHT_FOR_DRAWING;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: ground }]}>
      <DocumentTitle title={t('common.appName')} />
      <StatusBar style="light" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.page, isWide && styles.spread]}>
        <View style={[styles.cover, isWide && styles.wideCover, { paddingTop: insets.top, paddingLeft: insets.left }]}>
          <View style={[styles.words, isWide && styles.wideWords]}>
            <Text variant="display" style={[styles.onCover, isWide && styles.wideName]}>
              {t('common.appName')}
            </Text>
            <Text variant={isWide ? 'heading' : 'body'} style={styles.onCover}>
              {t('account.tagline')}
            </Text>
          </View>
          {hasRoom && (
            <View style={[styles.drawing, isWide && styles.wideDrawing]}>
              <View style={StyleSheet.absoluteFill}>
                <RollDrawing />
              </View>
            </View>
          )}
        </View>
        <View
          role="main"
          {...SCREEN_PROPS}
          style={[
            styles.leaf,
            isWide && styles.fill,
            { paddingBottom: space.xl + insets.bottom, paddingRight: space.xl + insets.right },
          ]}
        >
          <View style={styles.form}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  spread: { flexDirection: 'row' },
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: LIGHT.accent },
  wideCover: { flex: 1.1, justifyContent: 'center' },
  onCover: { color: LIGHT.onAccent },
  words: { width: '100%', maxWidth: 448, padding: space.xl, paddingBottom: space.lg, gap: space.xs },
  wideWords: { maxWidth: 620, paddingHorizontal: space.xxl, paddingTop: 72, paddingBottom: space.xxl, gap: space.sm },
  wideName: { fontSize: 72, lineHeight: 80 },
  drawing: { flexGrow: 1, width: '100%', maxWidth: 448, minHeight: 96, maxHeight: 280, overflow: 'hidden' },
  wideDrawing: { maxWidth: 620, maxHeight: 480, marginTop: 'auto' },
  leaf: { padding: space.xl, alignItems: 'center', justifyContent: 'center' },
  form: { width: '100%', maxWidth: 400, gap: space.lg },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLLER_PROPS } from '../focus/focus';
import { Page } from '../layout/page';
import { Row } from '../layout/stack';
import { useIsCramped } from '../layout/use-is-cramped';
import { Text } from '../text';
import { FLOATING_SHADOW, RADIUS, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Overlay } from './overlay';

interface Props {
  id?: string;
  title: string;
  /** Called for Escape and for Android's back. A stray tap outside closes nothing, so it loses no text. */
  onClose(): void;
  actions?: ReactNode;
  /** False for content that scrolls by itself, which gets a tall dialog and no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ id, title, onClose, actions, scroll = true, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View id={id} style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View
            style={[
              styles.dialog,
              !scroll && styles.tall,
              { backgroundColor: colors.surface, borderColor: colors.rule },
            ]}
          >
            <Page>
              <Text variant="heading" level={2} style={styles.title}>
                {title}
              </Text>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  {...SCROLLER_PROPS}
                  style={[styles.scroll, isCramped && styles.whole]}
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={isCramped ? styles.crampedList : styles.fill}>{children}</View>
              )}
              {actions && (
                <Row wrap style={styles.actions}>
                  {actions}
                </Row>
              )}
            </Page>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, padding: space.lg, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  tall: { height: 600 },
  title: { padding: space.lg, paddingBottom: space.md },
  // Set in, so that its focus ring is a box around the text and not two lines across the dialog.
  scroll: { flexGrow: 0, marginHorizontal: space.sm, borderRadius: RADIUS },
  whole: { flexShrink: 0 },
  crampedList: { flexGrow: 1, height: 320 },
  content: { paddingHorizontal: space.sm, paddingBottom: space.sm, gap: space.lg },
  actions: { padding: space.lg, justifyContent: 'flex-end' },
});

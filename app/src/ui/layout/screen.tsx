import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PROPS, SCROLLER_PROPS } from '../focus/focus';
import { COLUMN_WIDTH, RADIUS, SPREAD_WIDTH, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { DocumentTitle } from './document-title';
import { Footer } from './footer';
import { Header, type HeaderProps } from './header';
import { Page } from './page';
import { useIsCramped } from './use-is-cramped';
import { useIsWide } from './use-is-wide';

/** Room at the end of whatever scrolls, so that its last line can clear a toast. */
export const END_CLEARANCE = 80;

/** A list needs a height of its own. What is left of the window scrolls the page around it. */
const CRAMPED_LIST_SHARE = 0.6;

interface Props extends HeaderProps {
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place for the main action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a `List`. */
  scroll?: boolean;
  /** A spread has room for two columns. */
  width?: 'column' | 'spread' | 'full';
  children?: ReactNode;
}

export function Screen({ toolbar, footer, scroll = true, width = 'column', children, ...header }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const crampedBody = scroll ? styles.whole : { flexGrow: 1, height: height * CRAMPED_LIST_SHARE };
  const body = useIsCramped() ? crampedBody : styles.fill;
  const column = width !== 'full' && styles[width];
  return (
    <View
      {...SCREEN_PROPS}
      style={[
        styles.fill,
        {
          backgroundColor: colors.ground,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <DocumentTitle title={header.title} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Page>
          <View style={column}>
            <Header {...header} />
            {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          </View>
          <View style={body}>
            {scroll ? (
              <ScrollView
                {...SCROLLER_PROPS}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, column]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, column]}>
                <View
                  style={[
                    styles.fill,
                    !!toolbar && (isWide && column ? styles.sheet : styles.ruled),
                    { borderColor: colors.rule },
                  ]}
                >
                  {children}
                </View>
              </View>
            )}
          </View>
          {footer && (
            <Footer>
              <View style={[styles.footer, column]}>{footer}</View>
            </Footer>
          )}
        </Page>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  whole: { flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  spread: { width: '100%', maxWidth: SPREAD_WIDTH, alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, paddingBottom: END_CLEARANCE, gap: space.xl },
  ruled: { borderTopWidth: 1 },
  sheet: {
    marginHorizontal: space.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    overflow: 'hidden',
  },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});

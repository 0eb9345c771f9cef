import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Action, IconButton } from './buttons';
import { Overlay } from './feedback/overlay';
import { Icon } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, RADIUS, space, TARGET } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

export interface MenuItem extends Action {
  danger?: boolean;
}

/** Rarer actions behind a "more" button. Unlike Paper's menu, an `Overlay` keeps the keyboard's focus inside. */
export function Menu({ label, items }: { label: string; items: readonly MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const window = useWindowDimensions();
  const anchor = useRef<View>(null);
  const [place, setPlace] = useState<{ right: number; top?: number; bottom?: number }>();
  const close = (): void => setPlace(undefined);
  const open = (): void =>
    anchor.current?.measureInWindow((x, y, width, height) =>
      setPlace({
        right: window.width - x - width,
        ...(y < window.height / 2 ? { top: y + height } : { bottom: window.height - y }),
      }),
    );

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton label={label} icon={EllipsisVertical} onPress={open} />
      {place && (
        <Overlay aria-label={label} onRequestClose={close}>
          <ScrollView
            role="menu"
            style={[styles.menu, place, { backgroundColor: colors.surface, borderColor: colors.rule }]}
          >
            {items.map((item) => (
              <Touchable
                key={item.label}
                role="menuitem"
                style={styles.item}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              >
                {item.icon && <Icon icon={item.icon} tone={item.danger ? 'accent' : 'muted'} />}
                <Text tone={item.danger ? 'accent' : 'ink'} style={styles.label}>
                  {item.label}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={close}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    zIndex: 1,
    minWidth: 220,
    maxWidth: 300,
    maxHeight: '50%',
    borderWidth: 1,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, ROW_HEIGHT, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { TABS, type Tab } from './tabs';

interface Props {
  shape: 'bar' | 'rail';
  current: Tab;
  onOpen(tab: Tab): void;
}

const RAIL_WIDTH = 96;
const LEAST_WIDTH_FOR_EQUAL_TABS = 360;

export function TabBar({ shape, current, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isRail = shape === 'rail';
  const barTab = width < LEAST_WIDTH_FOR_EQUAL_TABS ? styles.narrowTab : styles.barTab;
  // Five names side by side grow only as far as they stay whole.
  const mostScale = Math.min(1.3, Math.max(1, width / 340));
  const place = isRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[place, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      {isRail && (
        <Text variant="heading" tone="accent" align="center" maxFontSizeMultiplier={1} style={styles.wordmark}>
          {t('common.appName')}
        </Text>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map((tab) => {
          const isCurrent = tab === current;
          const tone = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onOpen(tab)}
              style={[
                styles.tab,
                isRail ? styles.railTab : barTab,
                isRail && isCurrent && { backgroundColor: colors.soft.accent },
              ]}
            >
              {!isRail && isCurrent && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
              <Icon icon={tab.icon} tone={tone} size={22} />
              <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={mostScale}
                style={styles.label}
              >
                {t(`common.tabs.${tab.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  // On the narrowest phones a long name takes the room that a short one leaves.
  narrowTab: { flexGrow: 1, flexShrink: 1, minWidth: TARGET },
  rail: { borderRightWidth: 1 },
  railTabs: { padding: space.sm, gap: space.xs },
  railTab: { paddingVertical: space.md, borderRadius: RADIUS },
  wordmark: { paddingTop: 37, paddingBottom: 25 },
  tab: {
    minHeight: ROW_HEIGHT,
    paddingVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  marker: { position: 'absolute', top: 0, width: 40, height: 3, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  label: { fontSize: 12, lineHeight: 16 },
});

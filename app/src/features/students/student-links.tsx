import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useDriftingCount } from '../drifting';
import { useGradingCount } from '../grading';
import { useVisitorCount } from '../visitors';

/** The lists that have someone on them. They appear together, so that none pushes another from under a finger. */
export function StudentLinks(): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const router = useRouter();
  const { surface, rule } = useColors();
  const lists = [
    { name: 'grading', count: useGradingCount() },
    { name: 'drifting', count: useDriftingCount() },
    { name: 'visitors', count: useVisitorCount() },
  ] as const;
  // Earlier visitors are not counted, but their list must stay within reach.
  const links = lists.flatMap(({ name, count }) =>
    count || (name === 'visitors' && count === 0) ? { name, count } : [],
  );
  if (links.length === 0 || lists.some(({ count }) => count === undefined)) return null;
  return (
    <View style={styles.links}>
      {links.map(({ name, count }) => (
        <Touchable
          key={name}
          aria-label={t(`students.links.${name}Named`, { count })}
          onPress={() => router.push(`/students/${name}`)}
          style={[styles.link, { backgroundColor: surface, borderColor: rule }]}
        >
          <Text variant="figure">{number(count)}</Text>
          <Text variant="tab" tone="accent" numberOfLines={1}>
            {t(`students.links.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: {
    flexGrow: 1,
    minWidth: 68,
    minHeight: TARGET,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './chips';
import { Text } from './text';
import { RADIUS, space, TARGET } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange(value: Value): void;
}

const ROOMY_UP_TO = 3;

/** Switches between a few views of one thing. */
export function Segmented<Value extends string>({ label, value, options, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" aria-label={label} style={styles.segments}>
      <View style={[styles.track, { backgroundColor: colors.soft.muted }]} />
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length > ROOMY_UP_TO && styles.tight]}
          >
            {isChosen && (
              <View
                style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 }]}
              />
            )}
            <Text variant="tab" tone={isChosen ? 'ink' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  tight: { paddingHorizontal: space.xs },
  track: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0, borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    padding: space.md,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
});

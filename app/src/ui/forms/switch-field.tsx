import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RowText } from '../lists/row-text';
import { RADIUS, space, TARGET } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import type { FieldProps } from './field';

/** The whole line is the switch, its label included. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const colors = useColors();
  const { field } = useController({ control, name });
  const isOn = Boolean(field.value);
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => field.onChange(!isOn)} style={styles.line}>
      <RowText title={label} subtitle={hint} />
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? colors.accent : colors.outline, alignItems: isOn ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});

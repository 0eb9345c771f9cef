import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { english } from '../../i18n/english';
import { Icon } from '../icon';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { RADIUS, space, TARGET } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { Field, type FieldProps } from './field';

type ColorName = keyof typeof english.translation.belts.colors;
type Palette = Partial<Record<ColorName, string>>;

export function Swatch({ color }: { color: string }): ReactElement {
  return <View aria-hidden style={[styles.swatch, { backgroundColor: color, borderColor: useColors().outline }]} />;
}

/** One colour of a palette, each with its name. An optional one may be "None". */
export function ColorField<Values extends FieldValues>({
  palette,
  ...props
}: FieldProps<Values> & { palette: Palette }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const chosenLook = { borderColor: colors.accent, backgroundColor: colors.soft.accent };

  function choices(value: string | null): [ColorName, string | null][] {
    const all: Partial<Record<ColorName, string | null>> = { ...palette, ...(props.optional && { none: null }) };
    if (value && !Object.values(all).includes(value)) all.other = value;
    return Object.entries(all) as [ColorName, string | null][];
  }

  return (
    <Field<Values, string> {...props}>
      {({ value, onChange, aria }) => (
        <Row wrap gap="xs" role="radiogroup" {...aria}>
          {choices(value).map(([name, color]) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[styles.choice, color === value && chosenLook]}
            >
              {color ? <Swatch color={color} /> : <Icon icon={Ban} tone="muted" size={SWATCH} strokeWidth={1.5} />}
              <Text variant="small" tone={color === value ? 'accent' : 'muted'}>
                {t(`belts.colors.${name}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Field>
  );
}

const SWATCH = 28;

const styles = StyleSheet.create({
  swatch: { width: SWATCH, height: SWATCH, borderWidth: 1, borderRadius: RADIUS },
  choice: {
    minWidth: TARGET + space.md,
    paddingTop: 6,
    paddingBottom: 2,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS,
    alignItems: 'center',
    gap: 2,
  },
});

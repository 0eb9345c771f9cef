import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Text } from '../text';
import { space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { boxStyle } from './box-style';
import type { ControlAria } from './field';

interface Props {
  shown: string | null | undefined;
  icon: IconType;
  aria: ControlAria;
  isOpen: boolean;
  pickerId?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({ shown, icon, aria, isOpen, pickerId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="combobox"
      aria-expanded={isOpen}
      aria-controls={isOpen ? pickerId : undefined}
      accessibilityValue={{ text: shown ?? undefined }}
      {...aria}
      onPress={onPress}
      style={[boxStyle(useColors(), aria['aria-invalid']), styles.button]}
    >
      <Text tone={shown ? 'ink' : 'muted'} style={styles.shown}>
        {shown ?? t('common.choose')}
      </Text>
      <Icon icon={icon} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  shown: { flex: 1 },
});

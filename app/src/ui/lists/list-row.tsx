import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from '../icon';
import { useIsLargeText } from '../layout/use-is-cramped';
import { Touchable } from '../touchable';
import { useRowStyle } from './row-style';
import { RowText, type RowTextProps } from './row-text';

interface Props extends RowTextProps {
  icon?: IconType;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  selected?: boolean;
  chevron?: boolean;
}

export function ListRow({ icon, leading, trailing, onPress, selected, chevron, ...text }: Props): ReactElement {
  // Large text leaves no room beside it, so what trails the words moves under them.
  const isStacked = useIsLargeText() && !!trailing;
  const style = [useRowStyle(selected), isStacked && styles.stacked];
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={text.tone ?? 'muted'} /> : leading}
      <RowText {...text} style={isStacked && styles.stackedText} />
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} aria-current={selected || undefined} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stacked: { flexWrap: 'wrap', rowGap: 0, alignContent: 'center' },
  stackedText: { minWidth: '55%' },
});

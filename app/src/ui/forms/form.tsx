import { Children, createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../feedback/banner';
import { Column } from '../layout/stack';
import { useFontScale } from '../theme/font-scale';
import { space } from '../theme/tokens';
import type { Save } from './use-save';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** What Enter does in a field. */
export const useSubmit = (): (() => void) | undefined => use(SubmitContext);

/** Fields that submit on Enter, with the reason if saving fails. */
export function Form({ save, children }: PropsWithChildren<{ save: Save }>): ReactElement {
  return (
    <SubmitContext value={save.submit}>
      <Column gap="lg">
        {children}
        {save.failure && <Banner tone="accent" message={save.failure} />}
      </Column>
    </SubmitContext>
  );
}

const LEAST_FIELD_WIDTH = 150;

/** Fields side by side, for as long as each has room. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_FIELD_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>{Children.map(children, (field) => field && <View style={cell}>{field}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
});

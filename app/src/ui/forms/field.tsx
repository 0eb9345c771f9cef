import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useId } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProblemText } from '../../i18n/use-problem-text';
import { useAnnouncement } from '../feedback/use-announcement';
import { Icon } from '../icon';
import { Row } from '../layout/stack';
import { Text } from '../text';

interface Labels {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends Labels {
  control: Control<Values>;
  name: Path<Values>;
}

export interface ControlAria {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

/** What a control needs to show and change one value of a form. */
export interface Binding<Value> {
  value: Value | null;
  onChange(value: Value | null): void;
  /** Lets the form move the focus to its first error. */
  focusRef(control: unknown): void;
  aria: ControlAria;
}

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  children(binding: Binding<Value>): ReactNode;
}

/** A control with its label above, and its hint or its error below. */
export function Field<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  optional,
  children,
}: Props<Values, Value>): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const noteId = useId();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && problemText(fieldState.error.message);
  useAnnouncement(error);
  const aria = { 'aria-label': label, 'aria-invalid': !!error, 'aria-describedby': error || hint ? noteId : undefined };
  return (
    <View style={styles.field}>
      <Row wrap style={styles.labels}>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="small" tone="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children({ value: field.value ?? null, onChange: field.onChange, focusRef: field.ref, aria })}
      {error ? (
        <Row gap="xs" role="alert" style={styles.error}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} tone="accent" size={16} />
          </View>
          <Text id={noteId} variant="small" tone="accent" style={styles.errorText}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text id={noteId} variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { rowGap: 0 },
  error: { alignItems: 'flex-start' },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});

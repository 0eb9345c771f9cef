import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../buttons';
import { Banner } from '../feedback/banner';
import type { HeaderProps } from '../layout/header';
import { Screen } from '../layout/screen';
import { Column, Row } from '../layout/stack';
import { useIsWide } from '../layout/use-is-wide';
import { SubmitContext } from './form';
import { useFormGuard } from './use-discard-guard';
import type { Save } from './use-save';

interface Props<Values extends FieldValues> extends HeaderProps {
  form: UseFormReturn<Values>;
  save: Save;
  saveLabel?: string;
  /** A second way to save, such as "Save and add another". */
  otherSave?: { label: string; save: Save; takesEnter: boolean };
  children: ReactNode;
}

/** An editor: its Save stays in reach, and it asks before dropping what was typed. */
export function FormScreen<Values extends FieldValues>({
  form,
  save,
  saveLabel,
  otherSave,
  children,
  ...header
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  useFormGuard(form);
  const failure = save.failure ?? otherSave?.save.failure;
  const footer = (
    <>
      {failure && <Banner tone="accent" message={failure} />}
      <Row wrap style={styles.buttons}>
        {otherSave && (
          <Button
            kind="secondary"
            label={otherSave.label}
            onPress={otherSave.save.submit}
            style={!isWide && styles.narrow}
          />
        )}
        <Button
          label={saveLabel ?? t('common.save')}
          busy={save.busy}
          onPress={save.submit}
          style={isWide ? styles.wide : styles.narrow}
        />
      </Row>
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <SubmitContext value={otherSave?.takesEnter ? otherSave.save.submit : save.submit}>
        <Column gap="lg">{children}</Column>
      </SubmitContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
  narrow: { flexGrow: 1 },
  wide: { minWidth: 160 },
});

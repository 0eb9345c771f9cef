import type { Period } from '@rollbook/core/time/days';
import { isSamePeriod, periodForm, type UsualPeriods } from '@rollbook/core/time/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Chip } from '../chips';
import { Dialog } from '../feedback/dialog';
import { DayField } from '../forms/day-field';
import { FieldRow, Form } from '../forms/form';
import { useSchemaForm } from '../forms/use-form';
import { useSave } from '../forms/use-save';
import { Row } from '../layout/stack';

interface Props {
  period: Period;
  usual: UsualPeriods;
  onChoose(period: Period): void;
  onClose(): void;
}

export function PeriodDialog({ period, usual, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(periodForm, isSamePeriod(period, usual.allTime) ? usual.thisYear : period);
  function choose(chosen: Period): void {
    onChoose(chosen);
    onClose();
  }
  const save = useSave(form, choose);
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('periods.show')} onPress={save.submit} />
    </>
  );
  return (
    <Dialog title={t('periods.choose')} onClose={onClose} actions={actions}>
      <Row wrap role="radiogroup" aria-label={t('periods.choose')}>
        {(Object.keys(usual) as (keyof typeof usual)[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            isFinal
            label={t(`periods.${name}`)}
            selected={isSamePeriod(period, usual[name])}
            onPress={() => choose(usual[name])}
          />
        ))}
      </Row>
      <Form save={save}>
        <FieldRow>
          <DayField control={form.control} name="from" label={t('periods.from')} />
          <DayField control={form.control} name="to" label={t('periods.to')} />
        </FieldRow>
      </Form>
    </Dialog>
  );
}

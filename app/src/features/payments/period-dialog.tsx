import { isSamePeriod, periodForm, usualPeriods } from '@rollbook/core/payments/periods';
import type { Period } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Chip } from '../../ui/chips';
import { Dialog } from '../../ui/feedback/dialog';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow, Form } from '../../ui/forms/form';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Row } from '../../ui/layout/stack';
import { useClub } from '../club';

interface Props {
  period: Period;
  onChoose(period: Period): void;
  onClose(): void;
}

export function PeriodDialog({ period, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const usual = usualPeriods(useClub().today);
  const form = useSchemaForm(periodForm, isSamePeriod(period, usual.allTime) ? usual.thisYear : period);
  function choose(chosen: Period): void {
    onChoose(chosen);
    onClose();
  }
  const save = useSave(form, choose);
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('payments.period.show')} onPress={save.submit} />
    </>
  );
  return (
    <Dialog title={t('payments.period.choose')} onClose={onClose} actions={actions}>
      <Row wrap role="radiogroup" aria-label={t('payments.period.choose')}>
        {(Object.keys(usual) as (keyof typeof usual)[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`payments.period.${name}`)}
            selected={isSamePeriod(period, usual[name])}
            onPress={() => choose(usual[name])}
          />
        ))}
      </Row>
      <Form save={save}>
        <FieldRow>
          <DayField control={form.control} name="from" label={t('payments.period.from')} />
          <DayField control={form.control} name="to" label={t('payments.period.to')} />
        </FieldRow>
      </Form>
    </Dialog>
  );
}

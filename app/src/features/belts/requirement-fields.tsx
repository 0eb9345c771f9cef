import { type RankValues, REQUIREMENT_FIELDS } from '@rollbook/core/belts/details';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type Control, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { FieldRow } from '../../ui/forms/form';
import { NumberField } from '../../ui/forms/number-field';
import { SwitchField } from '../../ui/forms/switch-field';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';

function StepFields({ control, step }: { control: Control<RankValues>; step: 'stripe' | 'belt' }): ReactElement {
  const { t } = useTranslation();
  const countsDays = useWatch({ control, name: 'countsDays' });
  const title = t(`grading.asks.${step}`);
  return (
    <Section title={title} note={t(`grading.asks.${step}Note`)} padded>
      <FieldRow>
        <NumberField
          control={control}
          name={`${step}Classes`}
          label={t(countsDays ? 'grading.asks.days' : 'grading.asks.classes')}
          optional
        />
        <NumberField control={control} name={`${step}Months`} label={t('grading.asks.months')} optional />
        <NumberField control={control} name={`${step}Age`} label={t('grading.asks.age')} optional />
      </FieldRow>
    </Section>
  );
}

/** Folded away for a rank that asks nothing. */
export function RequirementFields({ form }: { form: UseFormReturn<RankValues> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(() => REQUIREMENT_FIELDS.some((name) => form.getValues(name)));
  const hasStripes = Number(useWatch({ control, name: 'maxStripes' })) > 0;
  if (!isOpen)
    return <Button kind="secondary" icon={Plus} label={t('grading.asks.open')} onPress={() => setOpen(true)} />;
  const hasStripeFault = errors.stripeClasses ?? errors.stripeMonths ?? errors.stripeAge;
  return (
    <>
      {(hasStripes || hasStripeFault) && <StepFields control={control} step="stripe" />}
      <StepFields control={control} step="belt" />
      <SwitchField
        control={control}
        name="countsDays"
        label={t('grading.asks.countsDays')}
        hint={t('grading.asks.countsDaysHint')}
      />
      <SwitchField
        control={control}
        name="agesByYear"
        label={t('grading.asks.agesByYear')}
        hint={t('grading.asks.agesByYearHint')}
      />
      <Text variant="small" tone="muted">
        {t('grading.asks.advice')}
      </Text>
    </>
  );
}

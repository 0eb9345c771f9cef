import { BELT_COLORS, type BeltColor } from '@rollbook/core/belts/colors';
import type { RankValues } from '@rollbook/core/belts/details';
import { foldText } from '@rollbook/core/students/names';
import { MOST_STRIPES } from '@rollbook/core/tables/club';
import { type ReactElement, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Belt } from '../../ui/belt';
import { ColorField } from '../../ui/forms/color-field';
import { NumberField } from '../../ui/forms/number-field';
import { TextField } from '../../ui/forms/text-field';
import { RequirementFields } from './requirement-fields';

type RankForm = UseFormReturn<RankValues>;

/** Typing "Blue" dyes the belt blue, until a colour is chosen by hand. */
export function useColorFollowsName(form: RankForm): void {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const proposed = useRef(form.getValues('color'));
  useEffect(() => {
    // An empty name is a fresh form.
    if (!name) proposed.current = form.getValues('color');
    if (!name || form.getValues('color') !== proposed.current) return;
    const [firstWord] = foldText(name).split(' ');
    const named = (Object.keys(BELT_COLORS) as BeltColor[]).find(
      (color) => foldText(t(`belts.colors.${color}`)) === firstWord,
    );
    if (!named) return;
    proposed.current = BELT_COLORS[named];
    form.setValue('color', proposed.current);
  }, [form, name, t]);
}

export function RankFields({ form, autoFocus }: { form: RankForm; autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [color, secondColor, typedStripes] = useWatch({ control, name: ['color', 'secondColor', 'maxStripes'] });
  const maxStripes = Math.min(Number(typedStripes) || 0, MOST_STRIPES);
  return (
    <>
      <Belt rank={{ color, secondColor, maxStripes }} stripes={maxStripes} size="large" />
      <TextField control={control} name="name" label={t('belts.rank.name')} autoFocus={autoFocus} />
      <NumberField
        control={control}
        name="maxStripes"
        label={t('belts.rank.maxStripes')}
        hint={t('belts.rank.maxStripesHint', { most: MOST_STRIPES })}
      />
      <ColorField control={control} name="color" label={t('belts.rank.color')} palette={BELT_COLORS} />
      <ColorField
        control={control}
        name="secondColor"
        label={t('belts.rank.secondColor')}
        optional
        palette={BELT_COLORS}
      />
      <RequirementFields form={form} />
    </>
  );
}

import { listProgrammes, listRanks } from '@rollbook/client/belts/queries';
import { findRankRecord } from '@rollbook/client/promotions/queries';
import { type HeldRank, inProgramme, ladderOf } from '@rollbook/core/promotions/history';
import type { StudentDetails } from '@rollbook/core/students/details';
import type { Rank } from '@rollbook/core/tables/tables';
import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { NumberField } from '../../ui/forms/number-field';
import { SelectField } from '../../ui/forms/select-field';
import { Section } from '../../ui/layout/section';
import { useClubQuery } from '../club';
import { rankOptions, stripeOptions } from './rank-options';
import { useRankName } from './use-rank-name';

interface Props {
  form: UseFormReturn<StudentDetails>;
  index: number;
  ladder: readonly Rank[];
  programme: string | undefined;
  /** Their rank, if a promotion has taken them past the starting belt. */
  promotedTo: HeldRank | undefined;
}

function BeltFields({ form, index, ladder, programme, promotedTo }: Props): ReactNode {
  const { t } = useTranslation();
  const rankName = useRankName();
  const { control, watch, setValue } = form;
  const belt = `belts.${index}` as const;
  const rankId = useWatch({ control, name: `${belt}.rankId` });
  const rank = ladder.find(({ id }) => id === rankId);
  useEffect(
    () => watch((_, { name }) => name === `${belt}.rankId` && setValue(`${belt}.stripes`, 0)).unsubscribe,
    [watch, setValue, belt],
  );
  if (ladder.length === 0) return null;

  const label = t(promotedTo ? 'promotions.fields.startingBelt' : 'promotions.fields.currentBelt');
  const beltField = (
    <SelectField
      control={control}
      name={`${belt}.rankId`}
      label={programme ? t('promotions.fields.inProgramme', { label, programme }) : label}
      hint={promotedTo && t('promotions.fields.startingBeltHint', { rank: rankName(promotedTo) })}
      optional
      options={[{ value: '', label: t('promotions.noBelt') }, ...rankOptions(ladder)]}
    />
  );
  return (
    <>
      {beltField}
      {rank && (
        <Section padded>
          {rank.maxStripes > 0 && (
            <ChoiceField
              control={control}
              name={`${belt}.stripes`}
              label={t('promotions.fields.stripes')}
              options={stripeOptions(rank.maxStripes)}
            />
          )}
          <FieldRow>
            <DayField
              control={control}
              name={`${belt}.heldSince`}
              label={t('promotions.fields.heldSince')}
              hint={t('promotions.fields.heldSinceHint')}
              optional
            />
            <NumberField
              control={control}
              name={`${belt}.classesBefore`}
              label={t('promotions.fields.classesBefore')}
              hint={t('promotions.fields.classesBeforeHint')}
              optional
            />
          </FieldRow>
        </Section>
      )}
    </>
  );
}

/** The student editor's belts: one for each programme that has ranks. */
export function StartingBeltFields({ form, studentId = '' }: Pick<Props, 'form'> & { studentId?: string }): ReactNode {
  const programmes = useClubQuery(listProgrammes) ?? [];
  const ranks = useClubQuery(listRanks) ?? [];
  const held = useClubQuery(findRankRecord, studentId)?.held ?? [];
  return form.getValues('belts').map(({ programmeId }, index) => {
    const standing = inProgramme(held, programmeId);
    return (
      <BeltFields
        key={programmeId}
        form={form}
        index={index}
        ladder={ladderOf(ranks, programmeId, [form.formState.defaultValues?.belts?.[index]?.rankId])}
        programme={programmes.length > 1 ? programmes.find(({ id }) => id === programmeId)?.name : undefined}
        promotedTo={standing?.latest.isStart ? undefined : standing}
      />
    );
  });
}

import type { RankRecord } from '@rollbook/client/promotions/queries';
import { likelyStep, type PromotionValues } from '@rollbook/core/promotions/details';
import {
  compareRanks,
  type HeldRank,
  inProgramme,
  ladderOf,
  ranksFromHistory,
} from '@rollbook/core/promotions/history';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Belt } from '../../ui/belt';
import { Banner } from '../../ui/feedback/banner';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { rankOptions, stripeOptions } from './rank-options';
import { useRankName } from './use-rank-name';

interface Props {
  form: UseFormReturn<PromotionValues>;
  record: RankRecord;
  /** The promotion that is being corrected. */
  replacesId?: string;
}

function Outcome({ label, held }: { label: string; held: HeldRank | undefined }): ReactElement {
  return (
    <Column role="group" aria-label={label} gap="xs" style={styles.outcome}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{useRankName()(held)}</Text>
      {held && <Belt rank={held.rank} stripes={held.stripes} size="large" />}
    </Column>
  );
}

export function PromotionFields({ form, record, replacesId }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, watch, setValue, getValues } = form;
  const { programmes, ranks, history, held } = record;
  const [programmeId, toRankId, stripes, date] = useWatch({
    control,
    name: ['programmeId', 'toRankId', 'stripes', 'date'],
  });

  const follow = useEffectEvent((changed: string | undefined) => {
    const likely = likelyStep(held, ranks, getValues('programmeId'));
    if (changed === 'programmeId') setValue('toRankId', likely.toRankId);
    if (changed === 'toRankId') setValue('stripes', getValues('toRankId') === likely.toRankId ? likely.stripes : 0);
  });
  useEffect(() => watch((_, { name }) => follow(name)).unsubscribe, [watch]);

  const keptIds = [form.formState.defaultValues?.toRankId, ...held.map(({ rank }) => rank.id)];
  const offered = programmes.filter(({ id }) => ladderOf(ranks, id, keptIds).length > 0);
  const rank = ranks.find(({ id }) => id === toRankId);
  const others = history.filter(({ id }) => id !== replacesId);
  const after = inProgramme(
    ranksFromHistory([...others, { toRankId, stripes, date, isStart: false }], ranks),
    programmeId,
  );
  const isOnlyHistory = !replacesId && rank && after && compareRanks({ rank, stripes }, after) < 0;

  return (
    <>
      <Section padded>
        <Row wrap gap="lg" style={styles.outcomes}>
          <Outcome label={t('promotions.editor.before')} held={inProgramme(held, programmeId)} />
          <Outcome label={t('promotions.editor.after')} held={after} />
        </Row>
      </Section>
      {offered.length > 1 && (
        <ChoiceField
          control={control}
          name="programmeId"
          label={t('promotions.fields.programme')}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FieldRow>
        <SelectField
          control={control}
          name="toRankId"
          label={t('promotions.fields.rank')}
          options={rankOptions(ladderOf(ranks, programmeId, keptIds))}
        />
        <DayField control={control} name="date" label={t('promotions.fields.date')} />
      </FieldRow>
      {rank && (rank.maxStripes > 0 || stripes > 0) && (
        <ChoiceField
          control={control}
          name="stripes"
          label={t('promotions.fields.stripes')}
          options={stripeOptions(rank.maxStripes)}
        />
      )}
      {isOnlyHistory && <Banner message={t('promotions.editor.onlyHistory')} />}
      <TextField control={control} name="note" label={t('promotions.fields.note')} optional multiline />
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { alignItems: 'flex-start' },
  outcome: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

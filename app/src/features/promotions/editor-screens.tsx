import { correctPromotion, promote, removePromotion } from '@rollbook/client/promotions/actions';
import { findRankRecord, type RankRecord } from '@rollbook/client/promotions/queries';
import { likelyProgrammeId, likelyStep, promotionForm } from '@rollbook/core/promotions/details';
import { fullName } from '@rollbook/core/students/names';
import type { Promotion } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormScreen } from '../../ui/forms/form-screen';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { Screen } from '../../ui/layout/screen';
import { useClub, useClubQuery } from '../club';
import { NoRanks } from './no-ranks';
import { PromotionFields } from './promotion-fields';
import { useRankName } from './use-rank-name';

/** Without ranks there is no form yet, so the record is read on until the club has some. */
function useOpenedRecord(): RankRecord | null | undefined {
  const record = useClubQuery(findRankRecord, useLocalSearchParams<{ id: string }>().id);
  return useFirstFound(record?.ranks.length ? record : undefined) ?? record;
}

function Missing(): ReactElement {
  const { t } = useTranslation();
  return <GoneScreen title={t('promotions.title')} subject="promotions" icon={Award} home="/students" />;
}

function Promote({ record, programmeId }: { record: RankRecord; programmeId: string }): ReactElement {
  const { t } = useTranslation();
  const { store, today } = useClub();
  const rankName = useRankName();
  const { student, ranks, held } = record;
  const back = `/students/${student.id}` as const;
  const offerUndo = useUndoOffer();
  const step = likelyStep(held, ranks, programmeId);
  const form = useSchemaForm(promotionForm, { ...step, programmeId, date: today, note: null });
  const save = useSaveAndLeave(form, back, async ({ toRankId, stripes, date, note }) => {
    const undo = await promote(store, [{ studentId: student.id, toRankId, stripes, date, note }]);
    const rank = ranks.find(({ id }) => id === toRankId);
    offerUndo(
      t('promotions.editor.promoted', { name: fullName(student), rank: rankName(rank && { rank, stripes }) }),
      undo,
    );
  });
  return (
    <FormScreen title={t('promotions.promote')} subtitle={fullName(student)} back={back} form={form} save={save}>
      <PromotionFields form={form} record={record} />
    </FormScreen>
  );
}

function Correct({ record, opened }: { record: RankRecord; opened: Promotion }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const { student, ranks, held } = record;
  const back = `/students/${student.id}` as const;
  const offerUndo = useUndoOffer();
  const form = useSchemaForm(promotionForm, {
    programmeId: ranks.find(({ id }) => id === opened.toRankId)?.programmeId ?? likelyProgrammeId(held, ranks),
    toRankId: opened.toRankId,
    stripes: opened.stripes,
    date: opened.date,
    note: opened.note,
  });
  const save = useSaveAndLeave(form, back, async ({ toRankId, stripes, date, note }) => {
    offerUndo(
      t('promotions.editor.corrected'),
      await correctPromotion(store, opened, { toRankId, stripes, date, note }),
    );
  });
  const closeWith = useClosingStep(form, back);
  return (
    <FormScreen
      title={t('promotions.editor.correctTitle')}
      subtitle={fullName(student)}
      back={back}
      form={form}
      save={save}
      actions={
        <IconButton
          label={t('promotions.editor.remove')}
          icon={Trash}
          tone="accent"
          onPress={() => closeWith(() => removePromotion(store, opened.id), t('promotions.editor.removed'))}
        />
      }
    >
      <PromotionFields form={form} record={record} replacesId={opened.id} />
    </FormScreen>
  );
}

export function PromoteScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useOpenedRecord();
  if (!record) return record === null && <Missing />;
  const programmeId = likelyProgrammeId(record.held, record.ranks);
  if (programmeId) return <Promote record={record} programmeId={programmeId} />;
  return (
    <Screen title={t('promotions.promote')} back={`/students/${record.student.id}`}>
      <NoRanks />
    </Screen>
  );
}

export function CorrectPromotionScreen(): ReactNode {
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  const record = useOpenedRecord();
  if (record === undefined) return null;
  const opened = record?.history.find(({ id, isStart }) => id === promotionId && !isStart);
  return record && opened ? <Correct record={record} opened={opened} /> : <Missing />;
}

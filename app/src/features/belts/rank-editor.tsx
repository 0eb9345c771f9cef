import { isAnyRankUsed } from '@rollbook/client/belts/queries';
import { addRank, editRank, reinstateRank, removeRank } from '@rollbook/client/belts/ranks';
import { BELT_COLORS } from '@rollbook/core/belts/colors';
import { NO_REQUIREMENTS, type RankValues, rankForm } from '@rollbook/core/belts/details';
import type { Rank } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useToast } from '../../ui/feedback/toast';
import { FormScreen } from '../../ui/forms/form-screen';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { OwnerOnly, OwnersRow, useClub, useClubQuery } from '../club';
import { RankFields, useColorFollowsName } from './rank-fields';

const LIST = '/club/belts';
const BLANK: RankValues = { name: '', color: BELT_COLORS.white, secondColor: null, maxStripes: 0, ...NO_REQUIREMENTS };

export function NewRankScreen(): ReactElement {
  const { t } = useTranslation();
  const { programmeId } = useLocalSearchParams<{ programmeId?: string }>();
  const { store } = useClub();
  const toast = useToast();
  const form = useSchemaForm(rankForm, BLANK);
  useColorFollowsName(form);
  const save = useSaveAndLeave(form, LIST, (details) => addRank(store, details, programmeId));
  const saveAndAdd = useSave(form, async (details) => {
    await addRank(store, details, programmeId);
    toast(t('belts.rank.added', { name: details.name }));
    form.setFocus('name');
    form.reset({ ...BLANK, maxStripes: details.maxStripes }, { keepFieldsRef: true });
  });
  const place = { title: t('belts.rank.add'), back: LIST };
  return (
    <OwnerOnly {...place}>
      <FormScreen
        {...place}
        form={form}
        save={save}
        otherSave={{ label: t('belts.rank.saveAndAdd'), save: saveAndAdd, takesEnter: false }}
      >
        <RankFields form={form} autoFocus />
      </FormScreen>
    </OwnerOnly>
  );
}

function EditRank({ opened }: { opened: Rank }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const { id, name, retired } = opened;
  const isUsed = useClubQuery(isAnyRankUsed, [id]);
  const form = useSchemaForm(rankForm, rankForm.cast(opened, { stripUnknown: true }));
  const closeWith = useClosingStep(form, LIST);
  const save = useSaveAndLeave(form, LIST, (details) => editRank(store, opened, details));
  const reinstate = {
    label: t('belts.rank.reinstate'),
    onPress: () => closeWith(() => reinstateRank(store, id), t('belts.rank.reinstated', { name })),
  };
  const remove = (): Promise<void> =>
    closeWith(() => removeRank(store, id), t(isUsed ? 'belts.rank.wasRetired' : 'belts.rank.deleted', { name }));
  return (
    <FormScreen title={t('belts.rank.edit')} back={LIST} form={form} save={save}>
      {retired && <Banner message={t('belts.rank.retiredNote')} action={reinstate} />}
      <RankFields form={form} />
      {isUsed === false && <Button kind="danger" label={t('belts.rank.delete')} onPress={remove} />}
      {isUsed && !retired && (
        <Column gap="sm">
          <Button kind="danger" label={t('belts.rank.retire')} onPress={remove} />
          <Text variant="small" tone="muted">
            {t('belts.rank.retireNote')}
          </Text>
        </Column>
      )}
    </FormScreen>
  );
}

export function EditRankScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnersRow table="ranks" title={t('belts.rank.edit')} back={LIST}>
      {(rank) => <EditRank opened={rank} />}
    </OwnersRow>
  );
}

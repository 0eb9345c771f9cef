import { listProgrammes } from '@rollbook/client/belts/queries';
import { listGroups } from '@rollbook/client/groups/queries';
import { ALL_PROGRAMMES, type PlannerValues } from '@rollbook/core/sessions/form';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/chips';
import { ChoiceField } from '../../ui/forms/choice-field';
import { MultiChoiceField } from '../../ui/forms/multi-choice-field';
import { useClubQuery } from '../club';

const optionOf = ({ id, name }: { id: string; name: string }): Option<string> => ({ value: id, label: name });

/** Whom a session is for. A club with one programme never sees the word. */
export function AudienceFields({ control }: { control: Control<PlannerValues> }): ReactElement {
  const { t } = useTranslation();
  const groups = useClubQuery(listGroups) ?? [];
  const programmes = useClubQuery(listProgrammes) ?? [];
  return (
    <>
      {groups.length > 0 && (
        <MultiChoiceField
          control={control}
          name="groupIds"
          label={t('series.fields.groups')}
          hint={t('series.fields.groupsHint')}
          options={groups.map(optionOf)}
          optional
        />
      )}
      {programmes.length > 1 && (
        <ChoiceField
          control={control}
          name="programmeId"
          label={t('series.fields.programme')}
          options={[{ value: ALL_PROGRAMMES, label: t('series.fields.allProgrammes') }, ...programmes.map(optionOf)]}
        />
      )}
    </>
  );
}

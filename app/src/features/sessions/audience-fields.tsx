import { ALL_PROGRAMMES, type PlannerValues } from '@rollbook/core/sessions/form';
import type { Group, Programme } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/chips';
import { ChoiceField } from '../../ui/forms/choice-field';
import { MultiChoiceField } from '../../ui/forms/multi-choice-field';

interface Props {
  control: Control<PlannerValues>;
  groups: readonly Group[];
  programmes: readonly Programme[];
}

const optionOf = ({ id, name }: { id: string; name: string }): Option<string> => ({ value: id, label: name });

/** Whom a session is for. A club with one programme never sees the word. */
export function AudienceFields({ control, groups, programmes }: Props): ReactElement {
  const { t } = useTranslation();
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

import { STATUS_FILTERS, type StudentFilter } from '@rollbook/core/students/filter';
import type { Group } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../ui/forms/form';
import { Select } from '../../ui/forms/select-field';

export interface FilterProps {
  groups: readonly Group[];
  filter: StudentFilter;
  onFilter(filter: StudentFilter): void;
}

export function StudentFilters({ groups, filter, onFilter }: FilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {groups.length > 0 && (
        <Select
          aria={{ 'aria-label': t('students.filters.group'), 'aria-invalid': false }}
          value={filter.groupId ?? ''}
          options={[
            { value: '', label: t('students.filters.allGroups') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(groupId) => onFilter({ ...filter, groupId: groupId || null })}
        />
      )}
      <Select
        aria={{ 'aria-label': t('students.filters.status'), 'aria-invalid': false }}
        value={filter.status}
        options={STATUS_FILTERS.map((value) => ({ value, label: t(`students.filters.${value}`) }))}
        onChange={(status) => onFilter({ ...filter, status })}
      />
    </FieldRow>
  );
}

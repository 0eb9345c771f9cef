import type { GradingFilter, GradingList } from '@rollbook/core/grading/candidates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../ui/forms/form';
import { Select } from '../../ui/forms/select-field';
import { SearchBar } from '../../ui/search-bar';

interface Props {
  list: GradingList;
  filter: GradingFilter;
  onFilter(filter: GradingFilter): void;
}

export function GradingFilters({ list: { programmes, groups }, filter, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const select = (field: 'programmeId' | 'groupId', rows: readonly { id: string; name: string }[]): ReactElement => (
    <Select
      aria={{ 'aria-label': t(`grading.filters.${field}`), 'aria-invalid': false }}
      value={filter[field] ?? ''}
      options={[
        { value: '', label: t(`grading.filters.any.${field}`) },
        ...rows.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={(id) => onFilter({ ...filter, [field]: id || null })}
    />
  );
  return (
    <>
      <SearchBar
        label={t('grading.search')}
        value={filter.query}
        onChange={(query) => onFilter({ ...filter, query })}
      />
      {(programmes.length > 1 || groups.length > 0) && (
        <FieldRow>
          {programmes.length > 1 && select('programmeId', programmes)}
          {groups.length > 0 && select('groupId', groups)}
        </FieldRow>
      )}
    </>
  );
}

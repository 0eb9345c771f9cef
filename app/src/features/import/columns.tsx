import { FIELDS_OF, type Field, type Layout, withField } from '@rollbook/core/import/layout';
import type { Sheet } from '@rollbook/core/import/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/chips';
import { Section } from '../../ui/layout/section';
import { ChoiceRow } from './choice-row';
import { ShortList } from './short-list';

const SAMPLED_ROWS = 200;
const EXAMPLE_LENGTH = 60;

export interface LayoutProps {
  sheet: Sheet;
  layout: Layout;
  onLayout(layout: Layout): void;
}

export function useColumnName(layout: Layout): (index: number) => string {
  const { t } = useTranslation();
  return (index) => layout.columns[index]?.title || t('importing.columns.untitled', { number: index + 1 });
}

export function Columns({ sheet, layout, onLayout }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const columnName = useColumnName(layout);
  const sample = sheet.rows.slice(layout.headerRow, layout.headerRow + SAMPLED_ROWS);
  const columns = layout.columns.map(({ field }, index) => {
    const example = sample.find((row) => (row[index] ?? '') !== '')?.[index] ?? '';
    return { index, field, example: String(example).slice(0, EXAMPLE_LENGTH).replace(/\s+/g, ' ') };
  });
  // Exports of other apps have dozens of empty columns, which go last.
  columns.sort((a, b) => Number(!a.example) - Number(!b.example));
  const options: Option<Field | ''>[] = [
    { value: '', label: t('importing.leaveOut') },
    ...FIELDS_OF[layout.kind].map((field) => ({ value: field, label: t(`reading.fields.${field}`) })),
  ];
  return (
    <Section title={t('importing.columns.title')} note={t('importing.columns.note')}>
      <ShortList items={columns} first={12} keyOf={({ index }) => index}>
        {({ index, field, example }) => (
          <ChoiceRow
            title={columnName(index)}
            subtitle={example}
            value={field ?? ''}
            options={options}
            tone={field ? 'ink' : 'muted'}
            onPick={(picked) => onLayout(withField(layout, index, picked || null))}
          />
        )}
      </ShortList>
    </Section>
  );
}

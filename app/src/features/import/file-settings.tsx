import { ENCODINGS, type Encoding } from '@rollbook/core/import/files/text';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import { SHEET_KINDS } from '@rollbook/core/import/layout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/chips';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { ChoiceRow } from './choice-row';
import type { LayoutProps } from './columns';
import { openFile, type Source } from './source';

const OFFERED_TITLE_ROWS = 20;

export interface SourceControls {
  source: Source;
  onSource(source: Source): void;
  onTab(index: number): void;
}

export function FileSettings({ source, sheet, layout, ...on }: SourceControls & LayoutProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { file, sheets } = source;
  const titleRows = Math.max(layout.headerRow, Math.min(sheet.rows.length, OFFERED_TITLE_ROWS));
  const encodings: Option<Encoding | ''>[] = [
    { value: '', label: t('importing.file.detected') },
    ...ENCODINGS.map((value) => ({ value, label: t(`files.encodings.${value}`) })),
  ];
  return (
    <Section title={t('importing.file.title')}>
      {sheets.length > 1 && (
        <ChoiceRow
          title={t('importing.file.tab')}
          subtitle={t('importing.file.tabs', { count: sheets.length })}
          value={sheets.indexOf(sheet)}
          options={sheets.map(({ name }, value) => ({ value, label: name ?? '' }))}
          onPick={on.onTab}
        />
      )}
      <ChoiceRow
        title={t('importing.file.kind')}
        value={layout.kind}
        options={SHEET_KINDS.map((value) => ({ value, label: t(`reading.kinds.${value}`) }))}
        onPick={(kind) => on.onLayout(guessLayout(sheet, { kind }))}
      />
      <ChoiceRow
        title={t('importing.file.titles')}
        value={layout.headerRow}
        options={Array.from({ length: titleRows + 1 }, (_, row) => ({
          value: row,
          label: row === 0 ? t('importing.file.noTitles') : t('importing.row', { row }),
        }))}
        onPick={(headerRow) => on.onLayout(guessLayout(sheet, { kind: layout.kind, headerRow }))}
      />
      {file && sheet.name === null && (
        <ChoiceRow
          title={t('importing.file.encoding')}
          subtitle={t('importing.file.encodingHint')}
          value={source.encoding ?? ''}
          options={encodings}
          onPick={(encoding) => attempt(async () => on.onSource(await openFile(file, encoding || undefined)))}
        />
      )}
    </Section>
  );
}

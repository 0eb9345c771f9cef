import { exportCalendar } from '@rollbook/client/export/calendar';
import { exportSheet } from '@rollbook/client/export/sheets';
import { SHEET_NAMES, type SheetName } from '@rollbook/core/export/columns';
import type { ExportedFile, SheetFormat } from '@rollbook/core/export/formats';
import { ALL_TIME } from '@rollbook/core/time/days';
import { usualPeriods } from '@rollbook/core/time/periods';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../platform/files';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Icon, type IconType } from '../../ui/icon';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { PeriodPager } from '../../ui/periods/period-pager';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { useClub } from '../club';

const FORMATS: readonly SheetFormat[] = ['xlsx', 'csv'];
const ICONS: Record<SheetName, IconType> = {
  students: Users,
  attendance: ClipboardCheck,
  payments: Wallet,
  promotions: Award,
};

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, club, today } = useClub();
  const attempt = useAttempt();
  const [period, setPeriod] = useState(ALL_TIME);
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const [making, setMaking] = useState<{ share?: number }>();

  async function save(make: () => Promise<ExportedFile>): Promise<void> {
    if (making) return;
    setMaking({});
    await attempt(async () => {
      const { name, mimeType, bytes } = await make();
      await saveFile(name, mimeType, bytes);
    });
    setMaking(undefined);
  }
  const onProgress = (share: number): void => setMaking({ share });
  const download = <Icon icon={Download} tone={making ? 'muted' : 'accent'} />;

  return (
    <Screen
      title={t('exporting.title')}
      back="/club"
      toolbar={<PeriodPager period={period} usual={usualPeriods(today, club.weekStart)} onChoose={setPeriod} />}
      footer={
        making && (
          <Column gap="sm" style={{ flex: 1 }}>
            <Text tone="muted">{t('exporting.making')}</Text>
            <ProgressBar label={t('exporting.making')} progress={making.share} />
          </Column>
        )
      }
    >
      <Section
        title={t('exporting.spreadsheets')}
        note={t('exporting.spreadsheetsNote')}
        action={
          <Segmented<SheetFormat>
            label={t('exporting.format')}
            value={format}
            options={FORMATS.map((value) => ({ value, label: t(`exporting.formats.${value}`) }))}
            onChange={setFormat}
          />
        }
      >
        {SHEET_NAMES.map((sheet) => (
          <ListRow
            key={sheet}
            icon={ICONS[sheet]}
            title={t(`exporting.sheets.${sheet}`)}
            subtitle={t(`exporting.about.${sheet}`)}
            trailing={download}
            onPress={() => save(() => exportSheet(store, { sheet, format, period, t, onProgress }))}
          />
        ))}
      </Section>
      <Section title={t('exporting.calendar.title')}>
        <ListRow
          icon={CalendarDays}
          title={t('exporting.calendar.row')}
          subtitle={t('exporting.calendar.about')}
          trailing={download}
          onPress={() => save(() => store.read((db) => exportCalendar(db, period, t('exporting.calendar.title'))))}
        />
      </Section>
    </Screen>
  );
}

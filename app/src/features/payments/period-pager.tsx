import { isSamePeriod, wholeMonthOf } from '@rollbook/core/payments/periods';
import { ALL_TIME, addMonths, monthPeriod, type Period } from '@rollbook/core/time/days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { PeriodDialog } from './period-dialog';

export function PeriodPager({ period, onChoose }: { period: Period; onChoose(period: Period): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const month = wholeMonthOf(period);
  const range = isSamePeriod(period, ALL_TIME) ? t('payments.period.allTime') : format.period(period);
  return (
    <Row gap="xs">
      <Text variant="heading" level={2} aria-live="polite" style={{ flex: 1 }}>
        {month ? format.month(month) : range}
      </Text>
      {month && (
        <>
          <IconButton
            label={t('payments.period.previous')}
            icon={ChevronLeft}
            onPress={() => onChoose(monthPeriod(addMonths(month, -1)))}
          />
          <IconButton
            label={t('payments.period.next')}
            icon={ChevronRight}
            onPress={() => onChoose(monthPeriod(addMonths(month, 1)))}
          />
        </>
      )}
      <IconButton label={t('payments.period.choose')} icon={CalendarRange} onPress={() => setChoosing(true)} />
      {isChoosing && <PeriodDialog period={period} onChoose={onChoose} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

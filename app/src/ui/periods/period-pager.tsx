import { ALL_TIME, addMonths, monthPeriod, type Period } from '@rollbook/core/time/days';
import { isSamePeriod, type UsualPeriods, wholeMonthOf } from '@rollbook/core/time/periods';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../buttons';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { PeriodDialog } from './period-dialog';

interface Props {
  period: Period;
  usual: UsualPeriods;
  onChoose(period: Period): void;
}

export function PeriodPager({ period, usual, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const month = wholeMonthOf(period);
  const range = isSamePeriod(period, ALL_TIME) ? t('periods.allTime') : format.period(period);
  return (
    <Row gap="xs">
      <Text variant="heading" level={2} aria-live="polite" style={{ flex: 1 }}>
        {month ? format.month(month) : range}
      </Text>
      {month && (
        <>
          <IconButton
            label={t('periods.previous')}
            icon={ChevronLeft}
            onPress={() => onChoose(monthPeriod(addMonths(month, -1)))}
          />
          <IconButton
            label={t('periods.next')}
            icon={ChevronRight}
            onPress={() => onChoose(monthPeriod(addMonths(month, 1)))}
          />
        </>
      )}
      <IconButton label={t('periods.choose')} icon={CalendarRange} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <PeriodDialog period={period} usual={usual} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}

import { CALENDAR_VIEWS, type CalendarView, turnPage } from '@rollbook/core/sessions/calendar';
import { type Day, monthOf } from '@rollbook/core/time/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { type Action, Button, IconButton } from '../../ui/buttons';
import { Row } from '../../ui/layout/stack';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme/tokens';
import type { Page } from './page';

interface Props {
  page: Page;
  view: CalendarView;
  onView(view: CalendarView): void;
  /** Null goes back to today. */
  onChoose(day: Day | null): void;
  /** Stands after the views. */
  link?: Action;
}

export function Pager({ page: { period, chosenDay }, view, onView, onChoose, link }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const views = CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }));
  return (
    <Row wrap style={styles.pager}>
      <Row gap="xs" style={styles.turning}>
        <Text variant="heading" level={2} aria-live="polite" style={styles.title}>
          {view === 'month' ? format.month(monthOf(chosenDay)) : format.period(period)}
        </Text>
        <IconButton
          label={t(`calendar.previous.${view}`)}
          icon={ChevronLeft}
          onPress={() => onChoose(turnPage(view, chosenDay, -1))}
        />
        <IconButton
          label={t(`calendar.next.${view}`)}
          icon={ChevronRight}
          onPress={() => onChoose(turnPage(view, chosenDay, 1))}
        />
      </Row>
      <Row wrap gap="xs" style={styles.views}>
        <Segmented label={t('calendar.view')} value={view} options={views} onChange={onView} />
        {link && <Button kind="quiet" label={link.label} onPress={link.onPress} style={styles.link} />}
        <Button
          kind="quiet"
          label={t('calendar.today')}
          aria-label={t('calendar.goToToday')}
          onPress={() => onChoose(null)}
          style={styles.link}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { rowGap: 0, columnGap: space.lg },
  // On one line the title takes all the spare room; on two, each line is filled.
  turning: { flexGrow: 1000, flexBasis: 280 },
  views: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  title: { flex: 1 },
  // So that both fit beside the views on a small phone, also in German and French.
  link: { minWidth: TARGET, paddingHorizontal: space.xs },
});

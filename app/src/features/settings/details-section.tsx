import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import { zoneName } from './club-fields';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { club, role } = useClub();
  const isOwner = role === 'owner';
  const { name, sport } = club;
  const opens = (path: string): { chevron?: true; onPress?(): void } =>
    isOwner ? { chevron: true, onPress: () => router.push(path) } : {};
  return (
    <Section title={t('club.details')} note={isOwner ? undefined : t('settings.ownerChanges')}>
      <ListRow
        icon={Landmark}
        title={t('settings.nameAndSport')}
        subtitle={t('settings.nameAndSportValue', { name, sport })}
        {...opens('/club/details')}
      />
      <ListRow
        icon={Globe}
        title={t('club.create.timeZone')}
        subtitle={zoneName(club.timeZone)}
        {...opens('/club/details')}
      />
      <ListRow
        icon={CalendarDays}
        title={t('settings.weekStart')}
        subtitle={format.weekday(club.weekStart, 'long')}
        {...opens('/club/details')}
      />
      <ListRow icon={Coins} title={t('club.create.currency')} subtitle={club.currency} {...opens('/club/currency')} />
    </Section>
  );
}

import { useRouter } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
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
  const opens = (path: string): { chevron?: true; onPress?(): void } =>
    isOwner ? { chevron: true, onPress: () => router.push(path) } : {};
  return (
    <Section title={t('club.details')} note={isOwner ? undefined : t('settings.ownerChanges')}>
      <ListRow
        icon={Landmark}
        title={t('settings.detailsTitle')}
        subtitle={format.list([zoneName(club.timeZone), format.weekday(club.weekStart, 'long')])}
        {...opens('/club/details')}
      />
      <ListRow icon={Coins} title={t('club.create.currency')} subtitle={club.currency} {...opens('/club/currency')} />
    </Section>
  );
}

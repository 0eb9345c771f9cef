import { listLadders } from '@rollbook/client/belts/queries';
import { listGroups } from '@rollbook/client/groups/queries';
import { listPlans } from '@rollbook/client/plans/queries';
import { sharingAName } from '@rollbook/core/club/unique-names';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClubQuery } from '../club';
import { KioskRow } from '../kiosk';

export function TrainingSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const ladders = useClubQuery(listLadders);
  const groups = useClubQuery(listGroups);
  const plans = useClubQuery(listPlans)?.filter(({ retired }) => !retired);

  function beltSummary(): string | undefined {
    if (!ladders) return undefined;
    if (ladders.some(({ ranks }) => sharingAName(ranks).size > 0)) return t('belts.sameName.notice');
    if (ladders.length > 1) return format.list(ladders.map(({ programme }) => programme.name));
    const count = ladders[0]?.ranks.length;
    return count ? t('belts.rankCount', { count }) : t('belts.none');
  }

  return (
    <Section>
      <ListRow
        icon={Award}
        title={t('belts.title')}
        subtitle={beltSummary()}
        chevron
        onPress={() => router.push('/club/belts')}
      />
      <ListRow
        icon={Users}
        title={t('groups.title')}
        subtitle={groups && (format.list(groups.map(({ name }) => name)) || t('groups.none'))}
        chevron
        onPress={() => router.push('/club/groups')}
      />
      <ListRow
        icon={Ticket}
        title={t('plans.title')}
        subtitle={plans && (format.list(plans.map(({ name }) => name)) || t('plans.none'))}
        chevron
        onPress={() => router.push('/club/plans')}
      />
      <KioskRow />
    </Section>
  );
}

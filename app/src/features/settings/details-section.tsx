import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout/section';
import { Fact } from '../../ui/lists/fact';
import { useClub } from '../club';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation();
  const { club } = useClub();
  return (
    <Section title={t('club.details')}>
      <Fact icon={Coins} label={t('club.create.currency')} value={club.currency} />
      <Fact icon={Globe} label={t('club.create.timeZone')} value={club.timeZone.replaceAll('_', ' ')} />
    </Section>
  );
}

import { editFamily } from '@rollbook/client/families/actions';
import type { FamilyAccount } from '@rollbook/client/families/queries';
import { owedBy } from '@rollbook/core/families/split';
import type { Family } from '@rollbook/core/tables/tables';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Fact } from '../../ui/lists/fact';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import { FamilyDialog } from './family-dialog';
import { FamilyMembers } from './family-members';
import { StatementSection } from './statement-section';
import { WithFamily } from './with-family';

function FamilyPage({ family }: { family: FamilyAccount }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { store, club } = useClub();
  const router = useRouter();
  const [opened, setOpened] = useState<Family>();
  const owedMinor = owedBy(family.members);
  return (
    <Screen
      title={family.payerName}
      subtitle={t('families.paysFor', { count: family.members.length })}
      back="/students"
      actions={<IconButton label={t('families.edit')} icon={Pencil} onPress={() => setOpened(family)} />}
      footer={
        <Button
          label={t('payments.record')}
          icon={Wallet}
          onPress={() => router.push(`/students/families/${family.id}/pay`)}
        />
      }
    >
      <Section>
        <ListRow
          title={t(owedMinor > 0 ? 'families.owed' : 'families.nothingOwed')}
          tone={owedMinor > 0 ? 'ink' : 'good'}
          trailing={
            owedMinor > 0 && (
              <Text variant="title" tone="caution">
                {money(owedMinor, club.currency)}
              </Text>
            )
          }
        />
        {family.contact && <Fact label={t('families.contact')} value={family.contact} />}
      </Section>
      <FamilyMembers family={family} />
      <StatementSection familyId={family.id} />
      {opened && (
        <FamilyDialog
          title={t('families.edit')}
          details={opened}
          onSave={(details) => editFamily(store, opened, details)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

export const FamilyScreen = (): ReactElement => <WithFamily screen={FamilyPage} />;

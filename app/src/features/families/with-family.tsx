import { type FamilyAccount, familyAccount } from '@rollbook/client/families/queries';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useClubQuery } from '../club';

/** Shows a screen of the family in the address, or says that it is gone. */
export function WithFamily({ screen: Screen }: { screen: ComponentType<{ family: FamilyAccount }> }): ReactNode {
  const { t } = useTranslation();
  const family = useClubQuery(familyAccount, useLocalSearchParams<{ id: string }>().id);
  if (family === null)
    return <GoneScreen title={t('families.title')} subject="families" icon={Users} home="/students" />;
  return family && <Screen family={family} />;
}

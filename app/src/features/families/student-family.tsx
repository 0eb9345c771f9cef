import { familyTies } from '@rollbook/client/families/queries';
import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClubQuery } from '../club';
import { AddToFamily } from './add-to-family';

/** Leads to a student's family, or offers one. A club without fee plans sees nothing. */
export function StudentFamily({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const { list } = useFormat();
  const router = useRouter();
  const ties = useClubQuery(familyTies, studentId);
  const [isAdding, setAdding] = useState(false);
  if (!ties) return null;
  const { student, family, otherNames } = ties;
  return (
    <Section title={t('families.title')}>
      {family ? (
        <ListRow
          icon={Users}
          title={t('families.paidBy', { name: family.payerName })}
          subtitle={otherNames.length > 0 ? t('families.with', { names: list(otherNames) }) : null}
          chevron
          onPress={() => router.push(`/students/families/${family.id}`)}
        />
      ) : (
        <ListRow
          icon={Users}
          title={t('families.add')}
          subtitle={t('families.addAbout')}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && <AddToFamily student={student} onClose={() => setAdding(false)} />}
    </Section>
  );
}

import { findRankRecord } from '@rollbook/client/promotions/queries';
import { type Href, useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { Column, Row } from '../../ui/layout/stack';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/theme/tokens';
import { StudentLedger } from '../balance';
import { useClubQuery } from '../club';
import { StudentFamily } from '../families';
import { useStudentName } from '../namesakes';
import { StudentPayments } from '../payments';
import { StudentPlan } from '../plans';
import { PromotionList } from '../promotions';
import { MissingStudent } from './missing-student';
import { StudentMenu } from './student-menu';
import { StudentOverview } from './student-overview';
import { StudentVisits } from './student-visits';

const TABS = ['overview', 'attendance', 'payments', 'promotions'] as const;
type Tab = (typeof TABS)[number];

interface Props {
  id: string;
  back?: Href;
  onDeleted?(): void;
}

export function StudentDetail({ id, back, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const router = useRouter();
  const [tab, setTab] = useState<Tab>('overview');
  const record = useClubQuery(findRankRecord, id);
  if (!record) return record === null && <MissingStudent />;

  const { student, ranks } = record;
  return (
    <Screen
      title={nameOf(student, 'short')}
      back={back}
      actions={
        <Row gap="xs">
          <IconButton label={t('common.edit')} icon={Pencil} onPress={() => router.push(`/students/${id}/edit`)} />
          <StudentMenu student={student} onDeleted={onDeleted} />
        </Row>
      }
      toolbar={
        <Segmented<Tab>
          label={t('students.tabs.label')}
          value={tab}
          options={TABS.map((value) => ({ value, label: t(`students.tabs.${value}`) }))}
          onChange={setTab}
        />
      }
      footer={
        <Row wrap>
          {ranks.length > 0 && (
            <Button
              kind={tab === 'promotions' ? 'primary' : 'secondary'}
              label={t('promotions.promote')}
              icon={Award}
              style={styles.action}
              onPress={() => router.push(`/students/${id}/promotions/new`)}
            />
          )}
          <Button
            kind={tab === 'promotions' ? 'secondary' : 'primary'}
            label={t('payments.record')}
            icon={Wallet}
            style={styles.action}
            onPress={() => router.push(`/payments/new?studentId=${id}`)}
          />
        </Row>
      }
    >
      {tab === 'overview' && <StudentOverview record={record} />}
      {tab === 'attendance' && <StudentVisits key={student.id} studentId={student.id} />}
      {tab === 'payments' && (
        <Column key={student.id} gap="lg">
          <StudentPlan studentId={student.id} />
          <StudentLedger studentId={student.id} />
          <StudentFamily studentId={student.id} />
          <StudentPayments studentId={student.id} />
        </Column>
      )}
      {tab === 'promotions' && <PromotionList record={record} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });

import { duesOfStudent } from '@rollbook/client/dues/student-dues';
import type { ReactNode } from 'react';
import { useClub, useClubQuery } from '../club';
import { LastPaymentTag } from './last-payment-tag';
import { StandingTag } from './standing-tag';

export function BalanceStatus({ studentId }: { studentId: string }): ReactNode {
  const dues = useClubQuery(duesOfStudent, studentId, useClub().today);
  if (!dues) return null;
  return dues.standing ? <StandingTag standing={dues.standing} /> : <LastPaymentTag studentId={studentId} />;
}

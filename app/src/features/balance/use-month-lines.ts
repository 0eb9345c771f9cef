import type { DuesMonth } from '@rollbook/client/dues/student-dues';
import { monthOf } from '@rollbook/core/time/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';

/** The short lines that say why a month stands as it does. */
export function useMonthLines(month: DuesMonth): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { club, today } = useClub();
  const { terms, card, classes, state } = month;
  const money = (amountMinor: number): string => format.money(amountMinor, club.currency);
  const plan = terms.reason
    ? t('balance.line.ownPrice', { plan: terms.plan.name, reason: terms.reason })
    : terms.plan.name;

  function planLine(): string {
    if (state === 'covered') return t('balance.line.covered', { plan, month: format.month(month.chargedIn) });
    if (month.chargedMinor === 0) return plan;
    const amounts = { plan, charged: money(month.chargedMinor), paid: money(month.paidMinor) };
    return t(state === 'partPaid' ? 'balance.line.partPaid' : 'balance.line.charged', amounts);
  }

  function classesLine(): string | null {
    if (terms.plan.kind === 'dropIn') return t('balance.line.classes', { count: classes });
    if (terms.plan.kind !== 'card' || card?.planId !== terms.plan.id) return null;
    const { classesLeft: left, expiresOn } = card;
    if (!expiresOn || left === 0) return t('balance.line.card', { count: classes, left });
    const key = expiresOn < today && monthOf(expiresOn) <= month.month ? 'cardExpired' : 'cardUntil';
    return t(`balance.line.${key}`, { count: classes, left, day: format.day(expiresOn) });
  }

  return [planLine(), classesLine(), month.waiverReason].flatMap((line) => line ?? []);
}

import { takeOffPlan } from '@rollbook/client/plans/enrolments';
import { endPause } from '@rollbook/client/plans/pauses';
import { listPlans, membershipOf, type Spell } from '@rollbook/client/plans/queries';
import type { Pause } from '@rollbook/core/tables/tables';
import { addMonths, monthOf } from '@rollbook/core/time/days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Menu, type MenuItem } from '../../ui/menu';
import { useClub, useClubQuery } from '../club';
import { EndingDialog } from './ending-dialog';
import { PauseDialog } from './pause-dialog';
import { PlacingDialog } from './placing-dialog';
import { useTermsText } from './use-plan-words';

function SpellRow({ spell, trailing }: { spell: Spell; trailing: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const termsText = useTermsText();
  const { terms, fromMonth, ownPriceMinor } = spell;
  const tense = fromMonth > monthOf(useClub().today) ? 'coming' : 'current';
  const month = format.month(fromMonth);
  if (!terms) return <ListRow icon={Ticket} title={t('plans.student.ends', { month })} trailing={trailing} />;
  const price = termsText(terms.plan, terms.priceMinor);
  const reason = terms.reason ?? t('plans.placing.ownPrice');
  return (
    <ListRow
      icon={Ticket}
      title={t(`plans.student.${tense}`, { plan: terms.plan.name, month })}
      subtitle={ownPriceMinor === null ? price : t('plans.student.ownPrice', { price, reason })}
      trailing={trailing}
    />
  );
}

function PauseRow({ pause }: { pause: Pause }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, today } = useClub();
  const [isEnding, setEnding] = useState(false);
  const from = format.month(pause.fromMonth);
  const to = pause.toMonth && format.month(pause.toMonth);
  return (
    <>
      <ListRow
        icon={CirclePause}
        title={to ? t('plans.pause.between', { from, to }) : t('plans.pause.open', { from })}
        subtitle={pause.reason}
        trailing={<Button kind="quiet" label={t('plans.endPause.title')} onPress={() => setEnding(true)} />}
      />
      {isEnding && (
        <EndingDialog
          subject="endPause"
          likely={monthOf(today)}
          end={(month) => endPause(store, pause.id, month)}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}

/** A student's plan and pauses. It shows nothing in a club that has no plan. */
export function StudentPlan({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const { store, today } = useClub();
  const plans = useClubQuery(listPlans);
  const membership = useClubQuery(membershipOf, studentId);
  const [dialog, setDialog] = useState<'place' | 'pause' | 'end'>();
  if (!plans?.length || !membership) return null;

  const { spells, pauses, isArchived } = membership;
  const [first] = spells;
  const offered = plans.filter(({ id, retired }) => !retired || id === first?.terms?.plan.id);
  if (!first && (isArchived || offered.length === 0)) return null;
  const close = (): void => setDialog(undefined);
  const item = (label: string, opens: typeof dialog): MenuItem => ({ label, onPress: () => setDialog(opens) });
  const place = item(t(first ? 'plans.student.change' : 'plans.student.choose'), 'place');
  const items = [
    place,
    // A pause stops only charges that come with the calendar.
    ...(first?.terms?.plan.kind === 'recurring' ? [item(t('plans.pause.title'), 'pause')] : []),
    item(t('plans.endPlan.title'), 'end'),
  ];
  return (
    <>
      <Section title={t('plans.plan')} note={isArchived ? t('plans.student.archived') : undefined}>
        {!first && (
          <ListRow icon={Ticket} title={t('plans.student.none')} trailing={<Button kind="quiet" {...place} />} />
        )}
        {spells.map((spell) => (
          <SpellRow
            key={spell.fromMonth}
            spell={spell}
            trailing={spell === first && <Menu label={t('plans.student.menu')} items={items} />}
          />
        ))}
        {first && pauses.map((pause) => <PauseRow key={pause.id} pause={pause} />)}
      </Section>
      {dialog === 'place' && (
        <PlacingDialog
          title={place.label}
          studentIds={[studentId]}
          plans={offered}
          present={first}
          onSaved={close}
          onClose={close}
        />
      )}
      {dialog === 'pause' && <PauseDialog studentId={studentId} onClose={close} />}
      {dialog === 'end' && (
        <EndingDialog
          subject="endPlan"
          likely={addMonths(monthOf(today), 1)}
          end={(month) => takeOffPlan(store, studentId, month)}
          onClose={close}
        />
      )}
    </>
  );
}

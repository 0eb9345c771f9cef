import type { Entry, Statement } from '../families/statement';
import { sumOf } from '../lists';
import type { Family } from '../tables/tables';
import { monthOf, type Period } from '../time/days';
import { fileNameOf } from './file-name';
import { type Content, typed } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { dense, facts, figures, note, section, table } from './parts';
import type { Wording } from './wording';

export interface FamilyStatement {
  letterhead: Letterhead;
  family: Family;
  period: Period;
  members: (Statement & { name: string })[];
}

type StatementWording = Wording<
  | PageWord
  | 'common.range'
  | 'families.contact'
  | `families.statement.${'kind' | 'fileName' | 'period' | 'date' | 'entry' | 'charged' | 'paid' | 'balance'}`
  | `families.statement.${'opening' | 'closing' | 'basis' | Entry['kind']}`
>;

/** Null stands for the opening balance. */
type Line = Statement['lines'][number] | null;

const chargedOf = (line: Entry): number => (line.kind === 'charge' ? line.amountMinor : 0);
const paidOf = (line: Entry): number => chargedOf(line) - line.amountMinor;

export function statementDocument(
  { letterhead, family, period, members }: FamilyStatement,
  wording: StatementWording,
): Printable {
  const { t, format } = wording;
  const money = (amountMinor: number): string => format.money(amountMinor, letterhead.club.currency);
  function described(line: Line): Content {
    if (!line) return t('families.statement.opening');
    const values = 'planName' in line ? { plan: line.planName, month: format.month(monthOf(line.day)) } : undefined;
    return typed(t(`families.statement.${line.kind}`, values));
  }
  const memberTable = ({ openingMinor, lines, closingMinor }: Statement): Content =>
    table<Line>(
      [
        {
          heading: t('families.statement.date'),
          percent: 17,
          cell: (line) => format.day(line?.day ?? period.from, 'medium'),
        },
        { heading: t('families.statement.entry'), cell: described, total: t('families.statement.closing') },
        ...(['charged', 'paid'] as const).map((column) => {
          const amountOf = column === 'charged' ? chargedOf : paidOf;
          return {
            heading: t(`families.statement.${column}`),
            isFigure: true,
            cell: (line: Line) => !!line && amountOf(line) !== 0 && money(amountOf(line)),
            total: money(sumOf(lines, amountOf)),
          };
        }),
        {
          heading: t('families.statement.balance'),
          isFigure: true,
          cell: (line) => money(line?.balanceMinor ?? openingMinor),
          total: money(closingMinor),
        },
      ],
      [null, ...lines],
    );
  const lines = members.flatMap((member) => member.lines);
  const body = [
    facts([
      [
        t('families.statement.period'),
        t('common.range', { from: format.day(period.from, 'long'), to: format.day(period.to, 'long') }),
      ],
      [t('families.contact'), family.contact && typed(family.contact)],
    ]),
    figures([
      [t('families.statement.opening'), money(sumOf(members, ({ openingMinor }) => openingMinor))],
      [t('families.statement.charged'), money(sumOf(lines, chargedOf))],
      [t('families.statement.paid'), money(sumOf(lines, paidOf))],
      [t('families.statement.closing'), money(sumOf(members, ({ closingMinor }) => closingMinor))],
    ]),
    note(t('families.statement.basis')),
    members.map((member) => section(typed(member.name), dense(memberTable(member)))),
  ];
  const name = fileNameOf(t('families.statement.fileName', { name: family.payerName }), period.to);
  return page({ letterhead, kind: t('families.statement.kind'), title: family.payerName, name, body }, wording);
}

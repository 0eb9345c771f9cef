import { html } from 'hono/html';
import { beltsToBuy, type Candidate, type GradingList, inSections } from '../grading/candidates';
import { type RequirementWord, requirementText } from '../grading/requirement-text';
import { sumOf } from '../lists';
import { fullName } from '../students/names';
import { type BeltWord, belt } from './belt';
import { fileNameOf } from './file-name';
import { aside, lines, type Markup, typed } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { type Column, figures, note, section, table } from './parts';
import type { Wording } from './wording';

type ListWording = Wording<
  | PageWord
  | BeltWord
  | RequirementWord
  | 'documents.name'
  | 'grading.title'
  | `grading.paper.${'kind' | 'promotions' | 'beltsToBuy' | 'noBelts' | 'belt' | 'count' | 'total' | 'now' | 'next' | 'progress'}`
>;

function shoppingList({ candidates, programmes, ranks }: GradingList, wording: ListWording): Markup[] {
  const { t, format } = wording;
  const belts = beltsToBuy(candidates, ranks);
  const total = format.number(sumOf(belts, ({ count }) => count));
  const programmeOf = (id: string): string | undefined =>
    programmes.length > 1 ? programmes.find((programme) => programme.id === id)?.name : undefined;
  const columns: Column<(typeof belts)[number]>[] = [
    {
      heading: t('grading.paper.belt'),
      cell: ({ rank }) =>
        html`${belt({ rank, stripes: 0 }, wording)} ${aside(typed(programmeOf(rank.programmeId) ?? ''))}`,
      total: t('grading.paper.total'),
    },
    { heading: t('grading.paper.count'), isFigure: true, cell: ({ count }) => format.number(count), total },
  ];
  return [
    figures([
      [t('grading.paper.promotions'), format.number(candidates.length)],
      [t('grading.paper.beltsToBuy'), total],
    ]),
    section(t('grading.paper.beltsToBuy'), belts.length > 0 ? table(columns, belts) : note(t('grading.paper.noBelts'))),
  ];
}

export function gradingDocument(list: GradingList & { letterhead: Letterhead }, wording: ListWording): Printable {
  const { t } = wording;
  const { letterhead, candidates, programmes, groups } = list;
  const columns: Column<Candidate>[] = [
    { heading: t('documents.name'), cell: (candidate) => typed(fullName(candidate)) },
    { heading: t('grading.paper.now'), percent: 28, cell: ({ held }) => (held ? belt(held, wording) : '–') },
    { heading: t('grading.paper.next'), percent: 28, cell: ({ next }) => belt(next, wording) },
    {
      heading: t('grading.paper.progress'),
      percent: 19,
      cell: ({ requirements }) => lines(requirements.map((each) => aside(requirementText(each, t)))),
    },
  ];
  const body = [
    shoppingList(list, wording),
    inSections(candidates, programmes, groups).map(({ names, candidates: rows }) =>
      section(typed(names.join(t('documents.separator')) || t('grading.paper.promotions')), table(columns, rows)),
    ),
  ];
  const title = t('grading.title');
  const name = fileNameOf(title, letterhead.madeOn);
  return page({ letterhead, kind: t('grading.paper.kind'), title, name, body }, wording);
}

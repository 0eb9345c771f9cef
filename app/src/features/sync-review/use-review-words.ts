import { keepingDetails } from '@rollbook/client/sync/kept-entries';
import type { NamedRow } from '@rollbook/client/sync/named-rows';
import type { Review } from '@rollbook/client/sync/set-aside';
import { RuleError } from '@rollbook/core/problems';
import { useTranslation } from 'react-i18next';
import words from '../../i18n/en/sync.json';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { useRowWords } from '../sync';

interface ReviewWords {
  title: string;
  details: string;
  reason: string;
  /** What the club holds in place of this change. */
  standing: string | null;
  labelOf(field: string): string;
}

const isIn = <Words extends object>(known: Words, key: string): key is keyof Words & string => key in known;

export function useReviewWords(review: Review): ReviewWords {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { describeRow, describeEntry } = useRowWords();
  const { notice, fields, current, isOwnersOnly, fixes } = review;
  const labelOf = (field: string): string => t(`sync.details.${isIn(words.details, field) ? field : 'other'}`);
  const change = notice.kind === 'setAside' ? notice.change : current ? 'update' : 'create';
  const describe = (named: NamedRow): { title: string; details: string } =>
    describeEntry({ ...named, change, row: keepingDetails(named.row, fields) });

  function cause(): string {
    if (notice.kind === 'deleted') return t('sync.reasons.deleted');
    if (notice.kind === 'overruled') {
      if (notice.fields.length === 0) return t('sync.reasons.overruledByDeletion');
      return t('sync.reasons.overruled', { fields: format.list([...new Set(fields.map(labelOf))]) });
    }
    const { field = 'row', problem } = RuleError.fromReason(notice.reason);
    if (problem === 'gone') return t(`sync.gone.${isIn(words.gone, field) ? field : 'row'}`);
    if (problem === 'ownerOnly' || problem === 'hasAttendance') return t(`sync.reasons.${problem}`);
    if (!isIn(words.details, field)) return t('sync.reasons.refused');
    return t('sync.reasons.invalid', { label: labelOf(field), problem: problemText(problem) });
  }

  const noFix = t(isOwnersOnly ? 'sync.reasons.askOwner' : 'sync.reasons.enterAgain');
  const own = describe(review);
  const standing = current && change !== 'delete' && [describeRow(current), describe(current).details];
  return {
    title: notice.kind === 'setAside' ? own.title : describeRow(review),
    details: own.details,
    reason: fixes.length > 0 ? cause() : `${cause()} ${noFix}`,
    standing: standing ? standing.filter(Boolean).join(t('sync.entry.separator')) : null,
    labelOf,
  };
}

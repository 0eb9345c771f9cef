import { gradingList } from '@rollbook/client/grading/list';
import { type Candidate, type GradingFilter, isDue, isReady, shownCandidates } from '@rollbook/core/grading/candidates';
import Award from 'lucide-react-native/icons/award';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { Screen } from '../../ui/layout/screen';
import { useClubQuery } from '../club';
import { NoRanks } from '../promotions';
import { CandidateList } from './candidate-list';
import { GradedScreen } from './graded-screen';
import { GradingFilters } from './grading-filters';
import { PrintButton } from './print-button';
import { type Graded, PromoteButton } from './promote-button';
import { usePicks } from './use-picks';

function Nobody({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return query ? (
    <EmptyState icon={Search} title={t('students.noMatch.title', { query })} message={t('grading.noMatch')} />
  ) : (
    <EmptyState icon={Award} title={t('grading.empty.title')} message={t('grading.empty.message')} />
  );
}

export function GradingScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useClubQuery(gradingList, useFormat().locale);
  const picks = usePicks();
  const [filter, setFilter] = useState<GradingFilter>({ query: '', programmeId: null, groupId: null });
  const [graded, setGraded] = useState<Graded>();
  useDiscardGuard(picks.steps.size > 0 && !graded);
  const place = { title: t('grading.title'), back: '/students' } as const;
  if (graded) {
    const finish = (): void => {
      picks.untick(graded.promoted);
      setGraded(undefined);
    };
    // The ticks outlive an Undo, so that one mistake costs one correction.
    return <GradedScreen graded={graded} onUndone={() => setGraded(undefined)} onDone={finish} />;
  }
  if (!list?.ranks.length) return <Screen {...place}>{list && <NoRanks />}</Screen>;

  const { candidates } = list;
  const isTicked = ({ key }: Candidate): boolean => picks.steps.has(key);
  const shown = shownCandidates(candidates, filter, isTicked).map(picks.asPicked);
  const ticked = candidates.filter(isTicked).map(picks.asPicked);
  const due = candidates.filter(isDue);
  const ready = due.filter(isReady).length;
  return (
    <Screen
      {...place}
      subtitle={due.length > 0 ? t('grading.summary', { ready, near: due.length - ready }) : undefined}
      scroll={false}
      actions={<PrintButton list={list} shown={shown} ticked={ticked} />}
      toolbar={<GradingFilters list={list} filter={filter} onFilter={setFilter} />}
      footer={<PromoteButton ticked={ticked} onPromoted={setGraded} />}
    >
      {shown.length > 0 ? (
        <CandidateList list={list} shown={shown} filter={filter} picks={picks} />
      ) : (
        <Nobody query={filter.query.trim()} />
      )}
    </Screen>
  );
}

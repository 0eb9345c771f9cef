import { rememberImport } from '@rollbook/client/import/last-import';
import type { ImportPlan } from '@rollbook/client/import/plan';
import { type ImportResult, runImport } from '@rollbook/client/import/run';
import { listStudents } from '@rollbook/client/students/queries';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import type { Choices } from '@rollbook/core/import/matching/questions';
import type { Answers } from '@rollbook/core/import/reading';
import type { Sheet } from '@rollbook/core/import/sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { useClub, useClubSnapshot } from '../club';
import { BadRows } from './bad-rows';
import { Columns } from './columns';
import { FileSettings, type SourceControls } from './file-settings';
import { FirstRows } from './first-rows';
import { Matches } from './matches';
import { Notes } from './notes';
import { Progress } from './progress';
import { ReadingQuestions } from './reading-questions';
import { ResultStep } from './result-step';
import { Totals } from './totals';
import { type Preview, usePreview } from './use-preview';
import { useStay } from './use-stay';

interface Props extends SourceControls {
  sheet: Sheet;
  onStartOver(): void;
  onNextFile(): void;
}

function obstacleOf({ reading, plan }: Preview): 'columns' | 'questions' | 'nothingNew' | null {
  if (reading.missingFields.length > 0) return 'columns';
  if (reading.questions.length > 0) return 'questions';
  return plan.hasChanges ? null : 'nothingNew';
}

/** One sheet, from its preview to its result. Undo comes back to the preview as the user left it. */
export function SheetImport({ sheet, onStartOver, onNextFile, ...controls }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const problemText = useProblemText();
  const students = useClubSnapshot(listStudents, useFormat().locale) ?? [];
  const [layout, setLayout] = useState(() => guessLayout(sheet));
  const [answers, setAnswers] = useState<Answers>({});
  const [choices, setChoices] = useState<Choices>({});
  const { result: preview, error, isOutdated } = usePreview(sheet, layout, answers, choices);
  const [run, setRun] = useState<{ share?: number; result?: ImportResult; error?: unknown; isUndone?: boolean }>({});
  const { source, onTab } = controls;
  const name = source.file?.name ?? t('importing.pasted');
  const isRunning = run.share !== undefined;
  const obstacle = preview && obstacleOf(preview);
  useStay(isRunning, t('importing.progress.importing'));
  useDiscardGuard(!isRunning && !run.result && !run.isUndone && obstacle !== 'nothingNew');

  function start(plan: ImportPlan): void {
    setRun({ share: 0 });
    runImport(store, plan, (share) => setRun({ share })).then(
      (result) => setRun({ result: { ...result, undo: rememberImport(store, name, result.undo) } }),
      (error: unknown) => setRun({ error }),
    );
  }

  if (run.result) {
    return (
      <ResultStep
        name={name}
        result={run.result}
        otherTabs={source.sheets.filter((other) => other !== sheet)}
        onTab={(other) => onTab(source.sheets.indexOf(other))}
        onUndone={() => setRun({ isUndone: true })}
        onNextFile={onNextFile}
      />
    );
  }

  const failure = error ?? run.error;
  const isRead = obstacle !== 'columns' && obstacle !== 'questions';
  function footer(): ReactElement | undefined {
    if (isRunning) return <Progress label={t('importing.progress.importing')} share={run.share} />;
    if (isOutdated) return <Progress label={t('importing.progress.checking')} />;
    if (!preview) return undefined;
    const label = obstacle ? t(`importing.obstacles.${obstacle}`) : t('importing.start');
    return <Button label={label} disabled={!!obstacle} onPress={() => start(preview.plan)} />;
  }
  function notice(): ReactElement | undefined {
    if (failure) return <Banner tone="accent" message={problemText(failure)} />;
    return run.isUndone ? <Banner tone="good" message={t('importing.undone')} /> : undefined;
  }

  return (
    <Screen
      title={t(isRunning ? 'importing.running' : 'importing.preview')}
      subtitle={name}
      back={isRunning ? undefined : '/club'}
      actions={!isRunning && <Button kind="quiet" label={t('importing.startOver')} onPress={onStartOver} />}
      toolbar={notice()}
      footer={footer()}
    >
      {preview && isRunning && <Totals title={t('importing.totals.running')} summary={preview.plan} />}
      {preview && !isRunning && (
        <>
          {preview.reading.missingFields.length > 0 && (
            <Column gap="sm">
              {preview.reading.missingFields.map((field) => (
                <Banner
                  key={field}
                  tone="caution"
                  message={t('reading.missingField', { field: t(`reading.fields.${field}`) })}
                />
              ))}
            </Column>
          )}
          <ReadingQuestions open={preview.reading.questions} answers={answers} onAnswers={setAnswers} />
          {isRead && (
            <>
              <Totals title={t('importing.totals.planned')} summary={preview.plan} />
              <FirstRows students={students} plan={preview.plan} />
              <Matches
                students={students}
                questions={preview.plan.questions}
                onChoose={(more) => setChoices({ ...choices, ...more })}
              />
              <BadRows problems={preview.plan.problems} />
              <Notes {...preview} layout={layout} />
            </>
          )}
        </>
      )}
      {(preview || !isOutdated) && !isRunning && (
        <>
          <FileSettings {...controls} sheet={sheet} layout={layout} onLayout={setLayout} />
          <Columns sheet={sheet} layout={layout} onLayout={setLayout} />
        </>
      )}
    </Screen>
  );
}

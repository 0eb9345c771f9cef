import { type ImportPlan, planImport } from '@rollbook/client/import/plan';
import { pause } from '@rollbook/core/import/files/pause';
import type { Layout } from '@rollbook/core/import/layout';
import type { Choices } from '@rollbook/core/import/matching/questions';
import { readRecordsInSteps } from '@rollbook/core/import/read-records';
import type { Answers, Reading } from '@rollbook/core/import/reading';
import type { Sheet } from '@rollbook/core/import/sheet';
import { useCallback, useEffect, useState } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';

const TURN_MS = 40;

export interface Preview {
  reading: Reading;
  plan: ImportPlan;
}

interface Outcome<Result> {
  result?: Result;
  error?: unknown;
  isOutdated: boolean;
}

/** The result of the latest `work`. The one before stays until then, so that the screen does not blink. */
function useLatest<Result>(work: (signal: AbortSignal) => Promise<Result>): Outcome<Result> {
  const [done, setDone] = useState<{ of?: typeof work; result?: Result; error?: unknown }>({});
  useEffect(() => {
    const replaced = new AbortController();
    work(replaced.signal).then(
      (result) => !replaced.signal.aborted && setDone({ of: work, result }),
      (error: unknown) => !replaced.signal.aborted && setDone({ of: work, error }),
    );
    return () => replaced.abort();
  }, [work]);
  return { result: done.result, error: done.error, isOutdated: done.of !== work };
}

/** Runs the steps in short turns, between which the screen draws and takes taps. */
async function inTurns<Result>(steps: Iterator<number, Result>, signal: AbortSignal): Promise<Result | undefined> {
  while (!signal.aborted) {
    const turnEnds = performance.now() + TURN_MS;
    while (performance.now() < turnEnds) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await pause();
  }
}

/** What importing the sheet would do. A new choice is planned without reading the sheet again. */
export function usePreview(sheet: Sheet, layout: Layout, answers: Answers, choices: Choices): Outcome<Preview> {
  const { store, club, today } = useClub();
  const { locale } = useFormat();
  const { currency, timeZone } = club;
  const read = useLatest(
    useCallback(
      (signal) => inTurns(readRecordsInSteps(sheet, layout, { locale, currency, today, timeZone, answers }), signal),
      [sheet, layout, locale, currency, today, timeZone, answers],
    ),
  );
  const reading = read.result;
  const planned = useLatest(
    useCallback(
      async () => reading && { reading, plan: await store.read((db) => planImport(db, reading.records, choices)) },
      [store, reading, choices],
    ),
  );
  return {
    result: planned.result,
    error: read.error ?? planned.error,
    isOutdated: read.isOutdated || planned.isOutdated,
  };
}

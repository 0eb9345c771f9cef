import { IN_LIST, list } from './reader';
import type { Transaction } from './transaction';

const HELD_SESSIONS = "FROM sessions WHERE status = 'held'";

async function withoutTriggers<Result>(tx: Transaction, work: () => Promise<Result>): Promise<Result> {
  const triggers = await tx.query<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'trigger' AND name LIKE 'tally%'",
  );
  for (const { name } of triggers) await tx.query(`DROP TRIGGER ${name}`);
  const result = await work();
  for (const { sql } of triggers) await tx.query(sql);
  return result;
}

/**
 * For work on all of a club's marks at once, or that replaces their table. The triggers that keep the charts' tallies
 * are set aside for it, and every held session is counted afresh in the same transaction.
 */
export async function recountingTallies<Result>(tx: Transaction, work: () => Promise<Result>): Promise<Result> {
  const result = await withoutTriggers(tx, work);
  await tx.query('DELETE FROM dayTallies');
  await tx.query('DELETE FROM trainingTallies');
  await tx.query(`INSERT INTO sessionsToTally SELECT id, startsAt, kind, 1 ${HELD_SESSIONS}`);
  return result;
}

/** Likewise for work that changes the marks of these sessions and no others. */
export async function recountingSessions(
  tx: Transaction,
  ids: Iterable<unknown>,
  work: () => Promise<void>,
): Promise<void> {
  const sessions = list(ids);
  const tally = (sign: 1 | -1): Promise<unknown> =>
    tx.query(
      `INSERT INTO sessionsToTally SELECT id, startsAt, kind, ${sign} ${HELD_SESSIONS} AND id ${IN_LIST} ORDER BY startsAt`,
      [sessions],
    );
  await tally(-1);
  await withoutTriggers(tx, work);
  await tally(1);
}

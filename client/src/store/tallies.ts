import type { Transaction } from './transaction';

/**
 * For work on all of a club's marks at once, or that replaces their table. The triggers that keep the charts' tallies
 * are set aside for it, and every held session is counted afresh in the same transaction.
 */
export async function recountingTallies<Result>(tx: Transaction, work: () => Promise<Result>): Promise<Result> {
  const triggers = await tx.query<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'trigger' AND name LIKE 'tally%'",
  );
  for (const { name } of triggers) await tx.query(`DROP TRIGGER ${name}`);
  const result = await work();
  for (const { sql } of triggers) await tx.query(sql);
  await tx.query('DELETE FROM dayTallies');
  await tx.query('DELETE FROM trainingTallies');
  await tx.query("INSERT INTO sessionsToTally SELECT id, startsAt, kind, 1 FROM sessions WHERE status = 'held'");
  return result;
}

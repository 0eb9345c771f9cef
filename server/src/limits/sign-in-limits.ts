import type { Context } from '../context';
import { networkOf } from './networks';
import { forget, isRemembered, remember, spend } from './tallies';

// A limit on an address alone would let anyone lock its owner out. So a stranger uses up their own network's
// share first, and the address's overall limit spares the networks that its owner has signed in from.

const HOURLY = {
  ask: { fromOneNetwork: 10, fromAnywhere: 30 },
  try: { fromOneNetwork: 20, fromAnywhere: 50 },
};
const FAMILIAR_FOR_MS = 90 * 24 * 3_600_000;

type Step = keyof typeof HOURLY;

const subjectOf = (kind: Step | 'familiar', userId: string, ip: string): string => `${kind} ${userId} ${networkOf(ip)}`;

export async function limitSignIn(context: Context, step: Step, userId: string, ip: string): Promise<void> {
  const here = { subject: subjectOf(step, userId, ip), most: HOURLY[step].fromOneNetwork };
  const anywhere = { subject: `${step} ${userId}`, most: HOURLY[step].fromAnywhere };
  const isFamiliar = await isRemembered(context, subjectOf('familiar', userId, ip));
  await spend(context, isFamiliar ? [here] : [here, anywhere]);
}

export async function noteSignIn(context: Context, userId: string, ip: string): Promise<void> {
  await forget(context, [subjectOf('ask', userId, ip), subjectOf('try', userId, ip)]);
  await remember(context, subjectOf('familiar', userId, ip), FAMILIAR_FOR_MS);
}

import type { Actions } from './action';

export const undo: Actions = {
  undo: [4, async ({ undos, random }) => undos.splice(random.chance(0.8) ? -1 : 0, 1)[0]?.()],
};

import type { Day } from '../time/days';
import type { Names } from './names';
import type { Random } from './random';
import type { ClubSize, Scale } from './sizes';

export const SAMPLE_CLUB = {
  name: 'Harbour Jiu-Jitsu',
  sport: 'Brazilian Jiu-Jitsu',
  currency: 'EUR',
  timeZone: 'Europe/Dublin',
};
export const SAMPLE_OWNER_NAME = 'Renata Queiroz';

/** What every part of one generated club is made from. */
export interface Setting {
  random: Random;
  names: Names;
  size: ClubSize;
  scale: Scale;
  openedOn: Day;
  today: Day;
  clubId: string;
  ownerId: string;
}

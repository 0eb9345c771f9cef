import type { WallClock } from '../time/days';
import { wallClockAt } from '../time/zones';
import { remembering } from './cells/words';

const MINUTE = 60_000;
const clockOf = (moment: number): WallClock => new Date(moment).toISOString().slice(0, 16);

/** Turns a clock that is some minutes ahead of UTC into the club's. The zone is slow to ask, so once for each hour. */
export function clubClockIn(timeZone: string): (clock: WallClock, minutesAhead: number) => WallClock {
  const leadAt = remembering((hour) => {
    const moment = Date.parse(`${hour}:00Z`);
    return Date.parse(`${wallClockAt(moment, timeZone)}Z`) - moment;
  });
  return (clock, minutesAhead) => {
    const moment = Date.parse(`${clock}Z`) - minutesAhead * MINUTE;
    return clockOf(moment + leadAt(clockOf(moment).slice(0, 13)));
  };
}

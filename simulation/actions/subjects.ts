import type { Actions } from './action';
import { attendance } from './attendance';
import { club } from './club';
import { dues } from './dues';
import { groups } from './groups';
import { imports } from './imports';
import { payments } from './payments';
import { plans } from './plans';
import { promotions } from './promotions';
import { ranks } from './ranks';
import { series } from './series';
import { sessions } from './sessions';
import { students } from './students';
import { visitors } from './visitors';

/** Everything that a user can do to a club's rows, Undo and Fix aside. A new feature adds its file here. */
export const SUBJECTS: Actions[] = [
  attendance,
  club,
  dues,
  groups,
  imports,
  payments,
  plans,
  promotions,
  ranks,
  series,
  sessions,
  students,
  visitors,
];

import { classHistory } from '@rollbook/client/attendance/class-history';
import { type Roll, type RollTarget, rollOf } from '@rollbook/client/attendance/queries';
import { ROSTER_TABLES, rosterOf } from '@rollbook/client/attendance/roster';
import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { opensOnHeadStart } from '@rollbook/core/sync/head-start';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useKeepAwake } from '../../platform/keep-awake';
import { DownloadScreen, useClub, useClubQuery, useClubSnapshot, useTablesQuery } from '../club';
import { SessionGone } from '../sessions';
import { OpenRoll, type OpenRollProps } from './open-roll';
import { useRollTarget } from './use-roll-target';

export function RollScreen(): ReactElement | null {
  const target = useRollTarget();
  const roll = useClubQuery(rollOf, target);
  const isFocused = useIsFocused();
  const { isComplete, today } = useClub();
  if (!isComplete && roll !== undefined && !(roll && opensOnHeadStart(roll.session, today))) {
    return <DownloadScreen back="/" />;
  }
  if (!roll) return roll === null ? <SessionGone /> : null;
  return (
    <>
      {isFocused && <KeepAwake />}
      <WithHistory key={roll.session.id} roll={roll} target={target} />
    </>
  );
}

function KeepAwake(): null {
  useKeepAwake();
  return null;
}

/** The regulars are settled as the roll opens, so that nothing changes its order. */
function WithHistory(props: { roll: Roll; target: RollTarget }): ReactNode {
  const history = useClubSnapshot(classHistory, props.roll.session);
  const hasPlans = useClubSnapshot(hasFeePlans);
  const { isComplete } = useClub();
  return (
    history && hasPlans !== undefined && <WithRoster {...props} history={history} hasPlans={hasPlans && isComplete} />
  );
}

function WithRoster(props: Omit<OpenRollProps, 'roster'>): ReactNode {
  const { groupIds, programmeId } = props.roll.session;
  const roster = useTablesQuery(ROSTER_TABLES, rosterOf, { groupIds, programmeId }, props.history.regularIds);
  return roster && <OpenRoll {...props} roster={roster} />;
}

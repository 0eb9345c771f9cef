import type { ReactElement } from 'react';
import { Screen } from '../../ui/layout/screen';
import { SideBySide } from '../../ui/layout/side-by-side';
import { MissedRanksBanner } from '../belts';
import { useClub } from '../club';
import { DeleteClubSection, InstructorsSection, LeaveClubSection } from '../instructors';
import { SyncBadge } from '../sync';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { DetailsSection } from './details-section';
import { TrainingSection } from './training-section';

export function ClubScreen(): ReactElement {
  const { club, reach } = useClub();
  return (
    <Screen title={club.name} subtitle={club.sport} width="spread" actions={<SyncBadge />}>
      <MissedRanksBanner />
      <SideBySide
        first={
          <>
            <TrainingSection />
            {reach === 'server' && <InstructorsSection />}
            <DetailsSection />
          </>
        }
        second={
          <>
            <DataSection />
            <AccountSection />
            <LeaveClubSection />
            {reach !== 'demo' && <DeleteClubSection />}
          </>
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Screen } from '../../ui/layout/screen';
import { MissedRanksBanner } from '../belts';
import { useClub } from '../club';
import { DeleteClubSection, InstructorsSection, LeaveClubSection } from '../instructors';
import { SyncBadge } from '../sync';
import { AccountSection } from './account-section';
import { DetailsSection } from './details-section';
import { TrainingSection } from './training-section';

export function ClubScreen(): ReactElement {
  const { club } = useClub();
  return (
    <Screen title={club.name} subtitle={club.sport} actions={<SyncBadge />}>
      <MissedRanksBanner />
      <TrainingSection />
      <InstructorsSection />
      <DetailsSection />
      <AccountSection />
      <LeaveClubSection />
      <DeleteClubSection />
    </Screen>
  );
}

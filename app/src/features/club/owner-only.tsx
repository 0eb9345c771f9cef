import type { Reader } from '@rollbook/client/store/reader';
import type { Row, TableName } from '@rollbook/core/tables/tables';
import { type Href, useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { Screen } from '../../ui/layout/screen';
import { useClub } from './club-context';
import { useClubQuery } from './use-club-query';

interface Place {
  title: string;
  back: Href;
}

/** No button leads an instructor to the owner's editors, but an address can. */
export function OwnerOnly({ children, ...header }: Place & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useClub().role === 'owner') return children;
  return (
    <Screen {...header}>
      <EmptyState icon={Lock} title={t('settings.ownerOnly.title')} message={t('settings.ownerOnly.message')} />
    </Screen>
  );
}

const findRow = <T extends TableName>(db: Reader, table: T, id: string): Promise<Row<T> | null> => db.find(table, id);

/** The owner's editor for the row that the route names. It keeps the row as first read, so no sync closes it. */
export function OwnersRow<T extends TableName>({
  table,
  children,
  ...place
}: Place & { table: T; children(opened: Row<T>): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useFirstFound(useClubQuery(findRow<T>, table, id));
  if (opened) return <OwnerOnly {...place}>{children(opened)}</OwnerOnly>;
  return opened === null && <GoneScreen title={place.title} subject="settings" icon={Landmark} home={place.back} />;
}

import type { Query } from '@rollbook/client/store/read-ahead';
import type { TableName } from '@rollbook/core/tables/tables';
import { useIsFocused } from 'expo-router';
import { useClub } from './club-context';
import { useStoreQuery } from './use-store-query';

/**
 * A query's result, kept up to date while the screen is focused. It is undefined only until the first result.
 * The query must be a module's own function, and its arguments are compared as JSON.
 */
export function useClubQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(useClub().store, useIsFocused() ? 'rows' : 'nothing', query, args);
}

/** As `useClubQuery`, but read again only when one of `tables`, a module's own constant, changes. */
export function useTablesQuery<Args extends unknown[], Result>(
  tables: readonly TableName[],
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(useClub().store, useIsFocused() ? tables : 'nothing', query, args);
}

/** A query's result as the screen opened, for what is too costly to read again after every commit. */
export function useClubSnapshot<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(useClub().store, 'nothing', query, args);
}

/** As `useClubQuery`, for what only this device holds, such as notices, which change while no row does. */
export function useDeviceQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(useClub().store, useIsFocused() ? 'everything' : 'nothing', query, args);
}

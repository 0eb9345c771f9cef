import { Redirect, Stack } from 'expo-router';
import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useReducedMotion } from '../../ui/theme/use-reduced-motion';
import { TodaysClasses } from '../calendar';
import { DownloadScreen, ReachStrip, useClub, WithDeletionNotice } from '../club';
import { NewVersionNotice, StorageNotice } from '../install';
import { NamesakesProvider } from '../namesakes';
import { DirectoryProvider } from '../students';
import { SyncAnnouncer } from '../sync';
import { TabBar } from './tab-bar';
import { HOME, isTabRoute, type Tab, tabOf } from './tabs';

const SERVER_ROUTES = ['club/sync', 'club/instructors', 'club/account'];
const ROLL_ROUTE = 'sessions/[id]/roll';

interface FrameProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

function Frame({ state, navigation, children }: FrameProps): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const route = state.routes[state.index]?.name ?? HOME.route;
  const { isComplete } = useClub();
  const hasBar = isComplete && !isWide && isTabRoute(route);

  // After a first download the tabs mount late. Until their state is recorded, the router takes the first step for a
  // replacement, and the browser's Back would leave the app.
  useEffect(() => navigation.dispatch((current) => CommonActions.reset({ ...current })), [navigation]);

  // The calendar stays underneath every other tab: it keeps its month, and Back leads to it.
  function open(tab: Tab): void {
    const routes = [...new Set([HOME.route, tab.route])].map(
      (name) => state.routes.find((kept) => kept.name === name) ?? { name, key: name },
    );
    // A whole state keeps the stack's key, which the browser's history needs to see a step and not a new start.
    navigation.dispatch(CommonActions.reset({ ...state, index: routes.length - 1, routes }));
  }

  return (
    <View style={[styles.fill, isWide && styles.beside]}>
      {isComplete && isWide && <TabBar shape="rail" current={tabOf(route)} onOpen={open} />}
      <SafeAreaInsetsContext value={{ ...insets, left: isWide ? 0 : insets.left, bottom: hasBar ? 0 : insets.bottom }}>
        <View role="main" style={styles.fill}>
          <WithDeletionNotice>{children}</WithDeletionNotice>
          {/* That screen says it aloud by itself. */}
          {route !== 'club/sync' && <SyncAnnouncer />}
          <ReachStrip isShown={isComplete && isTabRoute(route)} />
          {route === HOME.route && (
            <>
              <StorageNotice />
              <NewVersionNotice />
            </>
          )}
        </View>
      </SafeAreaInsetsContext>
      {hasBar && <TabBar shape="bar" current={tabOf(route)} onOpen={open} />}
    </View>
  );
}

/** Until its history has arrived, a club shows no figure and offers no action but today's rolls. */
function WhileDownloading({ isHome }: { isHome: boolean }): ReactElement {
  return isHome ? (
    <DownloadScreen>
      <TodaysClasses />
    </DownloadScreen>
  ) : (
    <DownloadScreen back="/" />
  );
}

/**
 * All of a club's screens are one stack. So the rail stays beside every screen, an editor gets a phone's whole
 * height, and changing tab asks about unsaved text just as Back does.
 */
export function TabsLayout(): ReactElement {
  const { reach, isComplete } = useClub();
  const isStill = useReducedMotion();

  function screenOf(route: string, screen: ReactElement): ReactElement {
    if (!isComplete && route !== ROLL_ROUTE) return <WhileDownloading isHome={route === HOME.route} />;
    return reach === 'server' || !SERVER_ROUTES.includes(route) ? screen : <Redirect href="/club" />;
  }

  return (
    <NamesakesProvider>
      <DirectoryProvider>
        <Stack
          screenLayout={({ route, children }) => screenOf(route.name, children)}
          layout={(props) => <Frame {...props} />}
          screenOptions={({ route }) => ({
            headerShown: false,
            ...(isStill && { animation: 'fade' }),
            ...(isTabRoute(route.name) && { animation: 'none', gestureEnabled: false }),
          })}
        />
      </DirectoryProvider>
    </NamesakesProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
});

import { router, Stack, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useDeviceState } from '../account';
import { ClubProvider } from '../club';

const TABS = '(tabs)';

/** A link into a club that arrives before one is open is followed once one is. */
function useWaitingLink(hasClub: boolean): void {
  const path = usePathname();
  const [group]: string[] = useSegments();
  const waiting = useRef(!hasClub && group === TABS && path !== '/' ? path : null);
  useEffect(() => {
    if (!hasClub || !waiting.current) return;
    router.replace(waiting.current);
    waiting.current = null;
  }, [hasClub]);
}

export function RootStack(): ReactElement {
  const { open, user } = useDeviceState();
  const hasClub = open !== null;
  useWaitingLink(hasClub);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (route.name === TABS ? <ClubProvider>{children}</ClubProvider> : children)}
    >
      <Stack.Protected guard={hasClub}>
        <Stack.Screen name={TABS} />
      </Stack.Protected>
      <Stack.Protected guard={!hasClub}>
        <Stack.Screen name="my-clubs/index" />
        <Stack.Screen name="my-clubs/new" />
      </Stack.Protected>
      <Stack.Protected guard={!hasClub && !!user}>
        <Stack.Screen name="my-clubs/join" />
        <Stack.Screen name="my-clubs/account" />
      </Stack.Protected>
      <Stack.Screen name="join" />
    </Stack>
  );
}

import { Redirect, Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useHasProfile } from '@/hooks/useProfile';
import { FirstLoad } from './FirstLoad';
import { STACK_OPTIONS } from './navigationTheme';

function ForMembers({ children }: { children: ReactNode }): ReactElement {
  const hasProfile = useHasProfile();
  return <FirstLoad>{hasProfile ? children : <Redirect href="/onboarding" />}</FirstLoad>;
}

/** Each screen waits inside the stack. With no stack, the router takes its first file's address. */
export function MemberLayout(): ReactElement {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => <ForMembers>{children}</ForMembers>}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

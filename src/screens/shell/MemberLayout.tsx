import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasProfile } from '@/hooks/useProfile';
import { FirstLoad } from './FirstLoad';
import { STACK_OPTIONS } from './navigationTheme';

export function MemberLayout(): ReactElement {
  const hasProfile = useHasProfile();
  return (
    <FirstLoad>
      {hasProfile ? (
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      ) : (
        <Redirect href="/onboarding" />
      )}
    </FirstLoad>
  );
}

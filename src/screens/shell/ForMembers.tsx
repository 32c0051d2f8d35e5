import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useHasProfile } from '@/hooks/useProfile';
import { FirstLoad } from './FirstLoad';

/** Wraps a screen, never a navigator: the router forgets its address in one that mounts late. */
export function ForMembers({ children }: { children: ReactNode }): ReactElement {
  const hasProfile = useHasProfile();
  return <FirstLoad>{hasProfile ? children : <Redirect href="/onboarding" />}</FirstLoad>;
}
